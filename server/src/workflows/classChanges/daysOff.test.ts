import type { DayOffInput } from '@attendance/contract';
import { expect, test } from 'vitest';
import type { TestCaller } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';
import { createTimetableScenario } from '../../../../test/support/timetableScenario';

const server = await startTestServer();

function buildDayOff(name: string, firstDate: string, lastDate = firstDate): DayOffInput {
  return { name, firstDate, lastDate, locationId: null };
}

async function deleteDayOff(admin: TestCaller, name: string) {
  const { items } = await server.call(admin, 'listDaysOff');
  await server.call(admin, 'deleteDayOff', { dayOffId: items.find((item) => item.name === name)!.id });
}

const MONDAYS = { weekdays: [1], firstDate: '2027-01-11', lastDate: '2027-06-21' };
const SPRING_DAYS_OFF = [
  buildDayOff('Ferie', '2027-02-01', '2027-02-14'),
  buildDayOff('Wielkanoc', '2027-03-29'),
  buildDayOff('3 Maja', '2027-05-03'),
];
const RENOVATION = buildDayOff('Remont', '2027-01-18', '2027-01-31');

test('days off cancel the classes that fall on them', async () => {
  const { admin, addSeries, listClasses, listHeldDates } = await createTimetableScenario(server);
  await addSeries(MONDAYS);

  await server.call(admin, 'createDaysOff', { daysOff: SPRING_DAYS_OFF });

  expect(await listClasses()).toHaveLength(24);
  expect(await listHeldDates()).toHaveLength(20);
});

test('a series created later skips days off', async () => {
  const { admin, addSeries, listClasses } = await createTimetableScenario(server);
  await server.call(admin, 'createDaysOff', { daysOff: SPRING_DAYS_OFF });

  await addSeries(MONDAYS);

  expect(await listClasses()).toHaveLength(20);
});

test("one notice lists a guardian's own classes and no others", async () => {
  const { school, admin, guardian, addSeries, clearNotices, listNotices } =
    await createTimetableScenario(server);
  await addSeries();
  await school.addClass((await school.addGroup({ name: 'Jazz' })).id, '2027-01-20');
  await clearNotices();

  await server.call(admin, 'createDaysOff', { daysOff: [RENOVATION] });

  expect(await listNotices(guardian)).toMatchObject([
    {
      event: 'class_cancelled',
      title: 'No classes: Remont, 19 Jan – 26 Jan',
      body: 'These classes will not take place:\nBalet, Tue, 19 Jan, 17:00\nBalet, Tue, 26 Jan, 17:00',
    },
  ]);
});

test('a day off at another location leaves the classes and the schedule alone', async () => {
  const { admin, guardian, addBranchRoom, addSeries, listHeldDates } = await createTimetableScenario(server);
  await addSeries();
  const { locationId } = await addBranchRoom();

  await server.call(admin, 'createDaysOff', { daysOff: [{ ...RENOVATION, locationId }] });

  expect(await listHeldDates()).toHaveLength(4);
  expect((await server.call(guardian, 'getGuardianSchedule')).daysOff).toEqual([]);
});

test('a day off leaves a class that has already started', async () => {
  const { admin, addSeries, listHeldDates } = await createTimetableScenario(server);
  await addSeries();
  server.clock.setWarsawTime('2027-01-19', '17:00');

  await server.call(admin, 'createDaysOff', { daysOff: [RENOVATION] });

  expect(await listHeldDates()).toEqual(['2027-01-12', '2027-01-19', '2027-02-02']);
});

test('a day off returns booked make-ups', async () => {
  const { admin, addGuest, addSeries, getClassId } = await createTimetableScenario(server);
  await addSeries();
  const { getMakeup } = await addGuest(await getClassId('2027-01-26'));

  await server.call(admin, 'createDaysOff', { daysOff: [RENOVATION] });

  expect(await getMakeup()).toMatchObject({ status: 'available' });
});

test('the preview counts the classes that would be cancelled', async () => {
  const { admin, addSeries } = await createTimetableScenario(server);
  await addSeries();

  expect(await server.call(admin, 'previewDayOff', RENOVATION)).toEqual({ classCount: 2 });
});

test('deleting a day off restores only the classes that it cancelled', async () => {
  const { admin, addSeries, getClassId, listHeldDates } = await createTimetableScenario(server);
  await addSeries();
  await server.call(admin, 'cancelClass', { classId: await getClassId('2027-01-19') });
  await server.call(admin, 'createDaysOff', { daysOff: [RENOVATION] });

  await deleteDayOff(admin, 'Remont');

  expect(await listHeldDates()).toEqual(['2027-01-12', '2027-01-26', '2027-02-02']);
});

test('deleting a day off adds the classes that a series had skipped', async () => {
  const { admin, addSeries, listHeldDates } = await createTimetableScenario(server);
  await server.call(admin, 'createDaysOff', { daysOff: [RENOVATION] });
  await addSeries();

  await deleteDayOff(admin, 'Remont');

  expect(await listHeldDates()).toHaveLength(4);
});

test('a class stays cancelled while another day off covers it', async () => {
  const { admin, addSeries, listClasses } = await createTimetableScenario(server);
  await addSeries();
  await server.call(admin, 'createDaysOff', { daysOff: [RENOVATION, buildDayOff('Zawody', '2027-01-26')] });

  await deleteDayOff(admin, 'Remont');

  expect((await listClasses()).filter(({ status }) => status === 'cancelled')).toMatchObject([
    { date: '2027-01-26', cancellationReason: 'Zawody' },
  ]);
});

test("Poland's next public holidays are offered with their class counts", async () => {
  const { admin, addSeries } = await createTimetableScenario(server);
  await addSeries(MONDAYS);
  await server.call(admin, 'createDaysOff', {
    daysOff: [buildDayOff('Majówka', '2027-05-01', '2027-05-03')],
  });

  const holidays = await server.call(admin, 'listPublicHolidays', { language: 'en' });

  expect(holidays.slice(0, 3)).toEqual([
    { date: '2027-03-28', name: 'Easter Sunday', isClosed: false, classCount: 0 },
    { date: '2027-03-29', name: 'Easter Monday', isClosed: false, classCount: 1 },
    { date: '2027-05-01', name: 'Labour Day', isClosed: true, classCount: 0 },
  ]);
  expect(holidays).toHaveLength(14);
});
