import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { createTimetableScenario } from '../../../../test/support/timetableScenario';

const server = await startTestServer();

test('a series repeats by the wall clock across both clock changes', async () => {
  const { guardian, addSeries } = await createTimetableScenario(server);
  const range = { firstDate: '2027-03-23', lastDate: '2027-11-02' };
  await addSeries(range);

  const { classes } = await server.call(guardian, 'getGuardianSchedule', range);

  expect([...classes.slice(0, 2), ...classes.slice(-2)].map(({ startsAt }) => startsAt)).toEqual([
    '2027-03-23T16:00:00.000Z',
    '2027-03-30T15:00:00.000Z',
    '2027-10-26T15:00:00.000Z',
    '2027-11-02T16:00:00.000Z',
  ]);
  expect(new Set(classes.map(({ startTime }) => startTime))).toEqual(new Set(['17:00']));
});

test('several weekdays are planned at once, each once', async () => {
  const { addSeries, listHeldDates } = await createTimetableScenario(server);

  await addSeries({ weekdays: [7, 1, 1], lastDate: '2027-01-24' });

  expect(await listHeldDates()).toEqual(['2027-01-17', '2027-01-18', '2027-01-24']);
});

test('a new series sends one notice to a guardian', async () => {
  const { guardian, addSeries, listNotices } = await createTimetableScenario(server);

  await addSeries({ weekdays: [2, 4] });

  expect(await listNotices(guardian)).toMatchObject([
    { event: 'class_changed', title: 'New classes: Balet, 12 Jan – 2 Feb' },
  ]);
});

test.each([
  ['longer than 400 days', { lastDate: '2028-02-17' }, { field: 'lastDate', issue: { max: 400 } }],
  ['that ends when it starts', { endTime: '17:00' }, { field: 'endTime', issue: { code: 'endAfterStart' } }],
  ['without a weekday', { weekdays: [] }, { field: 'weekdays', issue: { code: 'required' } }],
  ['without an occurrence', { weekdays: [5], lastDate: '2027-01-13' }, { code: 'series_empty' }],
  [
    'in the hour that the clocks skip',
    { weekdays: [7], startTime: '02:30', endTime: '03:15', lastDate: '2027-04-01' },
    { code: 'class_time_skipped' },
  ],
])('a series %s is refused', async (_name, values, expectedError) => {
  const { addSeries, listClasses } = await createTimetableScenario(server);

  await expect(addSeries(values)).rejects.toMatchObject(expectedError);

  expect(await listClasses()).toEqual([]);
});

test.each([
  ['that ends earlier', { lastDate: '2027-01-31' }, 'class_outside_group_dates'],
  ['that starts later', { firstDate: '2027-01-13' }, 'class_outside_group_dates'],
  ['that is archived', { isActive: false }, 'class_group_archived'],
])('a series for a group %s is refused', async (_name, groupValues, code) => {
  const { school, addSeries } = await createTimetableScenario(server);
  const group = await school.addGroup(groupValues);

  await expect(addSeries({ groupId: group.id })).rejects.toMatchObject({ code });
});
