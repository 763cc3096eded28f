import { addDays, type AttendanceStatus } from '@attendance/contract';
import { expect, test } from 'vitest';
import { createAttendanceScenario } from '../../../../test/support/attendanceScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

/** The scenario's child gets one record for each of `statuses`, on consecutive days from 1 December 2026. */
async function createScenarioWithRecords(statuses: AttendanceStatus[]) {
  const scenario = await createAttendanceScenario(server);
  const { school, groupId, childId, teacher } = scenario;
  for (const [index, status] of statuses.entries()) {
    const { id: classId, startsAt: markedAt } = await school.addClass(groupId, addDays('2026-12-01', index));
    const markedBy = teacher.membershipId;
    await school.insertRow('attendance', { classId, childId, status, source: 'teacher', markedBy, markedAt });
  }
  return scenario;
}

test('the percentage counts presences and make-ups among all records, without future reports', async () => {
  const { guardian, childId, reportAbsence, getHistory } = await createScenarioWithRecords([
    ...Array(6).fill('present'),
    ...['makeup', 'absent', 'absent', 'excused', 'excused'],
  ]);
  await reportAbsence();

  expect(await getHistory()).toMatchObject({ percent: 64, participants: [{ percent: 64 }] });
  expect(await server.call(guardian, 'getChildAttendance', { childId })).toMatchObject({ percent: 64 });
});

test('the percentage rounds half up', async () => {
  const { getHistory } = await createScenarioWithRecords(['present', ...Array(7).fill('absent')]);

  expect(await getHistory()).toMatchObject({ percent: 13 });
});

test('an unmarked class has no percentage', async () => {
  const { getHistory } = await createAttendanceScenario(server);
  server.clock.setWarsawTime('2027-01-20');

  expect(await getHistory()).toMatchObject({
    percent: null,
    classes: [{ percent: null }],
    participants: [{ percent: null, statuses: [null] }],
  });
});

test.each([
  ['16:59', null],
  ['17:00', 0],
])('a report counts from the start of the class: at %s the percentage is %s', async (time, percent) => {
  const { reportAbsence, getHistory } = await createAttendanceScenario(server);
  await reportAbsence();
  server.clock.setWarsawTime('2027-01-19', time);

  expect(await getHistory()).toMatchObject({ percent });
});

test("a teacher's mark counts before the class starts", async () => {
  const { buildMark, saveMarks, getHistory } = await createAttendanceScenario(server);
  server.clock.setWarsawTime('2027-01-19', '08:00');

  await saveMarks([buildMark('present')]);

  expect(await getHistory()).toMatchObject({ percent: 100, participants: [{ statuses: ['present'] }] });
});

test('a class cancelled after it was marked does not count', async () => {
  const { groupId, getHistory } = await createScenarioWithRecords(['absent', 'present']);
  await server.db
    .updateTable('classes')
    .set({ status: 'cancelled' })
    .where('groupId', '=', groupId)
    .where('date', '=', '2026-12-01')
    .execute();

  expect(await getHistory()).toMatchObject({ percent: 100, classes: [{ date: '2026-12-02' }] });
});

test('the grid pages back from the latest class and keeps the overall percentages', async () => {
  const { getHistory } = await createScenarioWithRecords(['present', 'absent', 'excused']);

  expect(await getHistory(0, 2)).toMatchObject({
    hasEarlierClasses: true,
    classes: [{ date: '2026-12-02' }, { date: '2026-12-03' }],
    participants: [{ percent: 33, statuses: ['absent', 'excused'] }],
  });
  expect(await getHistory(2, 2)).toMatchObject({
    hasEarlierClasses: false,
    participants: [{ percent: 33, statuses: ['present'] }],
  });
});

test('a withdrawn child stays in the history', async () => {
  const { school, childId, getHistory } = await createScenarioWithRecords(['present', 'present']);
  await server.db
    .updateTable('enrolments')
    .set({ lastDate: '2026-12-01', withdrawnAt: school.now })
    .where('childId', '=', childId)
    .execute();

  expect(await getHistory()).toMatchObject({
    participants: [{ isGuest: false, statuses: ['present', 'present'] }],
  });
});

test("a child's summary separates upcoming absences from past records", async () => {
  const { guardian, childId, classId, reportAbsence } = await createScenarioWithRecords([
    'present',
    'absent',
  ]);
  await reportAbsence();

  expect(await server.call(guardian, 'getChildAttendance', { childId })).toMatchObject({
    latestRecords: [{ attendanceStatus: 'absent' }, { attendanceStatus: 'present' }],
    upcomingAbsences: [{ id: classId }],
    makeups: [{ status: 'available', lastDate: '2027-02-18' }],
  });
});
