import type { ApiArgs } from '@attendance/contract';
import { expect, test } from 'vitest';
import { createEnrolmentScenario } from '../../../../test/support/enrolment';
import { startTestServer } from '../../../../test/support/testServer';
import type { SeriesRow } from '../timetable';

const server = await startTestServer();

const COPY_NAME = 'Balet 2027/28';

/** A group that ends on 22 June, to be copied to 1 September – 2 November. */
async function createSeason() {
  const scenario = await createEnrolmentScenario(server, {
    capacity: 8,
    category: 'Balet',
    lastDate: '2027-06-22',
  });
  const { school, group, admin } = scenario;
  return {
    ...scenario,
    addTuesdaySeries: (values: Partial<SeriesRow> = {}) =>
      school.insertRow('classSeries', {
        groupId: group.id,
        roomId: school.roomId,
        weekday: 2,
        startTime: '17:00',
        endTime: '18:00',
        firstDate: '2027-01-12',
        lastDate: '2027-06-22',
        ...values,
      }),
    copySeason: (overrides: Partial<ApiArgs<'copySeason'>> = {}) =>
      server.call(admin, 'copySeason', {
        firstDate: '2027-09-01',
        lastDate: '2027-11-02',
        groups: [{ groupId: group.id, name: COPY_NAME, monthlyPrice: 22_000 }],
        includesChildren: true,
        ...overrides,
      }),
    listCopies: async () => (await server.call(admin, 'listGroups')).filter(({ name }) => name === COPY_NAME),
  };
}

test('a copy has the new dates and price, and the settings and weekly times of its source', async () => {
  const { addTuesdaySeries, copySeason, listCopies } = await createSeason();
  await addTuesdaySeries();

  expect(await copySeason()).toMatchObject({ groupCount: 1, classCount: 9 });

  expect(await listCopies()).toMatchObject([
    {
      firstDate: '2027-09-01',
      lastDate: '2027-11-02',
      monthlyPrice: 22_000,
      capacity: 8,
      category: 'Balet',
      weeklyTimes: [{ weekday: 2, startTime: '17:00' }],
    },
  ]);
});

test('a series that changed its time is copied at its final time only', async () => {
  const { addTuesdaySeries, copySeason, listCopies } = await createSeason();
  await addTuesdaySeries({ lastDate: '2027-06-21' });
  await addTuesdaySeries({ firstDate: '2027-06-22', startTime: '18:00', endTime: '19:00' });
  await addTuesdaySeries({ weekday: 4, lastDate: '2027-06-17' });

  await copySeason();

  expect((await listCopies())[0]?.weeklyTimes).toMatchObject([
    { weekday: 2, startTime: '18:00' },
    { weekday: 4 },
  ]);
});

test('a series in an archived room is left out and counted', async () => {
  const { school, admin, addTuesdaySeries, copySeason } = await createSeason();
  await addTuesdaySeries();
  await server.call(admin, 'archiveRoom', { roomId: school.roomId });

  expect(await copySeason()).toMatchObject({ groupCount: 1, classCount: 0, skippedSeriesCount: 1 });
});

test('current children are copied as pending requests, without a charge', async () => {
  const { admin, addEnrolledFamily, copySeason, listRequests, countRows } = await createSeason();
  await addEnrolledFamily('Zosia');
  const { enrolmentId } = await addEnrolledFamily('Lena');
  await server.call(admin, 'withdrawEnrolment', { enrolmentId });

  await copySeason();

  expect(await listRequests()).toMatchObject([
    { childName: 'Zosia', groupName: COPY_NAME, status: 'pending' },
  ]);
  expect(await countRows('charges')).toBe(0);
});

test('children of a season that has ended are copied', async () => {
  const { addEnrolledFamily, copySeason } = await createSeason();
  await addEnrolledFamily();
  server.clock.setWarsawTime('2027-08-20');

  expect(await copySeason()).toMatchObject({ requestCount: 1 });
});

test('no request is created when includesChildren is false', async () => {
  const { addEnrolledFamily, copySeason, listRequests } = await createSeason();
  await addEnrolledFamily();

  await copySeason({ includesChildren: false });

  expect(await listRequests()).toEqual([]);
});

test("a continuing child's first charge is the new price less their standing discount", async () => {
  const { admin, addEnrolledFamily, copySeason, listRequests, listUncancelledCharges } = await createSeason();
  await addEnrolledFamily('Zosia', { discountPercent: 10 });
  await copySeason();

  await server.call(admin, 'approveRequests', { requestIds: (await listRequests()).map(({ id }) => id) });

  expect(await listUncancelledCharges()).toMatchObject([{ month: '2027-09-01', amount: 19_800 }]);
});

test('a continuing child who is enrolled from their profile keeps the standing discount', async () => {
  const { admin, addEnrolledFamily, copySeason, listCopies } = await createSeason();
  const { child } = await addEnrolledFamily('Zosia', { discountPercent: 10 });
  await copySeason();

  await server.call(admin, 'placeChild', { childId: child.id, groupId: (await listCopies())[0]!.id });

  const { enrolments } = await server.call(admin, 'getChildEnrolments', { childId: child.id });
  expect(enrolments.at(-1)).toMatchObject({ groupName: COPY_NAME, discountPercent: 10 });
});

test('a copy that clashes with planned classes creates nothing', async () => {
  const { addTuesdaySeries, copySeason, listCopies } = await createSeason();
  await addTuesdaySeries();
  await copySeason();

  await expect(copySeason()).rejects.toMatchObject({ code: 'class_clash' });

  expect(await listCopies()).toHaveLength(1);
});

test('the admin can override a clash', async () => {
  const { addTuesdaySeries, copySeason } = await createSeason();
  await addTuesdaySeries();
  await copySeason();

  expect(await copySeason({ allowsClashes: true })).toMatchObject({ classCount: 9 });
});

test('a season that ends in the past is refused', async () => {
  const { copySeason } = await createSeason();

  await expect(copySeason({ firstDate: '2026-09-01', lastDate: '2027-01-06' })).rejects.toMatchObject({
    field: 'lastDate',
  });
});

/** Copies a group whose `childCount` children continue, and lets a visitor apply to the copy. */
async function applyToCopiedGroup(childCount: number) {
  const season = await createSeason();
  await season.school.addEnrolledChildren(season.group.id, childCount);
  await season.copySeason();
  const requestIds = (await season.listRequests()).map(({ id }) => id);
  const groupId = (await season.listCopies())[0]!.id;
  const { state } = await season.applyAsVisitor('Basia', { groupId });
  return { ...season, groupId, requestIds, state };
}

test('applicants see the places left after the continuing children', async () => {
  const { school, groupId } = await applyToCopiedGroup(6);

  const { groups } = await server.call(null, 'getPublicEnrolmentForm', { code: school.record.publicCode });

  expect(groups.find(({ id }) => id === groupId)).toMatchObject({ availableCount: 2 });
});

test('an applicant joins the waiting list of a group that continuing children would fill', async () => {
  const { state } = await applyToCopiedGroup(8);

  expect(state).toEqual({ status: 'waitlist', position: 1 });
});

test('the place of a child who does not continue is offered to the waiting list', async () => {
  const { admin, requestIds, describeWaitingList } = await applyToCopiedGroup(8);

  await server.call(admin, 'cancelEnrolmentRequest', { requestId: requestIds[0]! });

  expect(await describeWaitingList()).toEqual(['1 Basia (offer)']);
});

test('a bulk approval admits continuing children before the waiting list', async () => {
  const { admin, listRequests, describeWaitingList } = await applyToCopiedGroup(8);

  await server.call(admin, 'approveRequests', { requestIds: (await listRequests()).map(({ id }) => id) });

  expect(await describeWaitingList()).toEqual(['1 Basia']);
});

test('a continuing child whom the admin moves to the waiting list gets no offer', async () => {
  const { admin, requestIds, describeWaitingList } = await applyToCopiedGroup(1);

  await server.call(admin, 'waitlistRequests', { requestIds });

  expect(await describeWaitingList()).toEqual(['1 Dziecko 01']);
});
