import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { createTimetableScenario } from '../../../../test/support/timetableScenario';

const server = await startTestServer();

/** Tuesdays from 12 January to 2 February. */
async function createWeeklyClasses() {
  const scenario = await createTimetableScenario(server);
  const seriesId = await scenario.addSeries();
  await scenario.clearNotices();
  const setEnd = (lastDate: string) => server.call(scenario.admin, 'setSeriesEnd', { seriesId, lastDate });
  return { ...scenario, seriesId, setEnd };
}

test('ending a series strikes through the first dropped class and deletes the rest', async () => {
  const { listClasses, setEnd } = await createWeeklyClasses();

  await setEnd('2027-01-15');

  expect(await listClasses()).toMatchObject([
    { date: '2027-01-12', status: 'scheduled' },
    { date: '2027-01-19', status: 'cancelled' },
  ]);
});

test('ending a series sends one notice, which opens the struck-through class', async () => {
  const { guardian, getClassId, listNotices, setEnd } = await createWeeklyClasses();

  await setEnd('2027-01-15');

  expect(await listNotices(guardian)).toMatchObject([
    {
      event: 'class_cancelled',
      title: 'Classes cancelled: Balet, from 19 Jan',
      targetId: await getClassId('2027-01-19'),
    },
  ]);
});

test('ending a series returns a make-up booked in a dropped class', async () => {
  const { addGuest, getClassId, setEnd } = await createWeeklyClasses();
  const { getMakeup } = await addGuest(await getClassId('2027-02-02'));

  await setEnd('2027-01-15');

  expect(await getMakeup()).toMatchObject({ status: 'available' });
});

test('a series cannot end in the past', async () => {
  const { setEnd } = await createWeeklyClasses();
  server.clock.setWarsawTime('2027-01-20');

  await expect(setEnd('2027-01-15')).rejects.toMatchObject({
    field: 'lastDate',
    issue: { code: 'pastDate' },
  });
});

test('extending a series adds classes except on days off', async () => {
  const { school, listHeldDates, setEnd } = await createWeeklyClasses();
  await school.insertRow('daysOff', { name: 'Ferie', firstDate: '2027-02-08', lastDate: '2027-02-14' });

  await setEnd('2027-02-23');

  expect((await listHeldDates()).slice(3)).toEqual(['2027-02-02', '2027-02-16', '2027-02-23']);
});

test('extending a series twice at once adds each class once', async () => {
  const { listHeldDates, setEnd } = await createWeeklyClasses();

  await Promise.all([setEnd('2027-02-09'), setEnd('2027-02-09')]);

  expect(await listHeldDates()).toHaveLength(5);
});

test('extending an ended series brings all its classes back', async () => {
  const { listHeldDates, setEnd } = await createWeeklyClasses();
  const expectedDates = await listHeldDates();
  await setEnd('2027-01-15');

  await setEnd('2027-02-02');

  expect(await listHeldDates()).toEqual(expectedDates);
});

test('a deleted series leaves families its first class, struck through', async () => {
  const { admin, groupId, seriesId, listClasses } = await createWeeklyClasses();

  await server.call(admin, 'deleteSeries', { seriesId });

  expect(await server.call(admin, 'listGroupSeries', { groupId })).toEqual([]);
  expect(await listClasses()).toMatchObject([{ date: '2027-01-12', status: 'cancelled' }]);
});

test('a series with a booked make-up cannot be deleted', async () => {
  const { admin, seriesId, addGuest, getClassId } = await createWeeklyClasses();
  await addGuest(await getClassId('2027-01-26'));

  await expect(server.call(admin, 'deleteSeries', { seriesId })).rejects.toMatchObject({
    code: 'series_has_history',
  });
});

/** The classes from 26 January are at 18:00. */
async function createEditedSeries() {
  const scenario = await createWeeklyClasses();
  const classId = await scenario.getClassId('2027-01-26');
  await server.call(scenario.admin, 'updateFollowingClasses', {
    classId,
    weekday: 2,
    ...scenario.laterTimes,
  });
  return scenario;
}

test('ending a series also drops the classes after a later edit', async () => {
  const { listHeldDates, setEnd } = await createEditedSeries();

  await setEnd('2027-01-15');

  expect(await listHeldDates()).toEqual(['2027-01-12']);
});

test('an edited series is extended at its latest time', async () => {
  const { listClasses, setEnd } = await createEditedSeries();

  await setEnd('2027-02-09');

  expect((await listClasses()).map(({ startTime }) => startTime)).toEqual([
    '17:00',
    '17:00',
    '18:00',
    '18:00',
    '18:00',
  ]);
});

test('extending past a dropped edit leaves no cancelled duplicate', async () => {
  const { listClasses, setEnd } = await createEditedSeries();
  await setEnd('2027-01-20');

  await setEnd('2027-02-02');

  expect((await listClasses()).map(({ startTime }) => startTime)).toEqual(Array(4).fill('17:00'));
});
