import { addDays } from '@attendance/contract';
import type { Insertable } from 'kysely';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import type { AttendanceStatus, Classes } from '../../core/db/schema.generated';

const server = await startTestServer();

type ClassValues = Partial<Insertable<Classes>>;

/** One group with one enrolled child. */
async function createAttendanceScenario() {
  const school = await server.createSchool();
  const { id: groupId } = await school.addGroup();
  const childId = (await school.addEnrolledChildren(groupId, 1))[0]!.id;
  const record = { childId, markedBy: school.admin.membershipId, markedAt: school.now };

  async function addMark(date: string, status: AttendanceStatus, classValues?: ClassValues) {
    const { id: classId } = await school.addClass(groupId, date, classValues);
    await school.insertRow('attendance', { ...record, classId, status, source: 'teacher' });
  }

  return {
    school,
    groupId,
    addMark,
    /** Marks one class a day, the last one yesterday. */
    async addDailyMarks(statuses: AttendanceStatus[]) {
      for (const [index, status] of statuses.entries()) {
        await addMark(addDays(school.today, index - statuses.length), status);
      }
    },
    async addReport(date: string) {
      const { id: classId } = await school.addClass(groupId, date);
      await school.insertRow('attendance', {
        ...record,
        classId,
        status: 'excused',
        source: 'guardian',
        reportedAt: school.now,
      });
    },
    getDashboard: () => server.call(school.admin, 'getDashboard'),
  };
}

test('6 present, 1 make-up, 2 absent, 2 excused and a report for next week give 64%', async () => {
  const { addDailyMarks, addReport, getDashboard } = await createAttendanceScenario();
  await addDailyMarks([...Array(6).fill('present'), 'makeup', 'absent', 'absent', 'excused', 'excused']);
  await addReport('2027-01-14');

  expect(await getDashboard()).toMatchObject({ attendancePercent: 64 });
});

test.each([
  ['16:59', null],
  ['17:00', 0],
])('at %s a report for a 17:00 class gives an attendance of %s', async (time, attendancePercent) => {
  const { addReport, getDashboard } = await createAttendanceScenario();
  await addReport('2027-01-07');
  server.clock.setWarsawTime('2027-01-07', time);

  expect(await getDashboard()).toMatchObject({ attendancePercent });
});

test("a teacher's mark counts before the class starts", async () => {
  const { addMark, getDashboard } = await createAttendanceScenario();
  await addMark('2027-01-07', 'present');

  expect(await getDashboard()).toMatchObject({ attendancePercent: 100 });
});

test('a mark in a cancelled class does not count', async () => {
  const { addMark, getDashboard } = await createAttendanceScenario();
  await addMark('2027-01-05', 'present', { status: 'cancelled' });

  expect(await getDashboard()).toMatchObject({ attendancePercent: null });
});

test('the attendance figure and its list cover today and the 29 days before', async () => {
  const { school, addMark, getDashboard } = await createAttendanceScenario();
  await addMark('2026-12-08', 'absent');
  await addMark('2026-12-09', 'present');

  expect(await getDashboard()).toMatchObject({ attendancePercent: 100 });
  expect(await server.call(school.admin, 'listGroupAttendance')).toMatchObject({
    items: [{ groupName: 'Balet', attendedCount: 1, markedCount: 1 }],
  });
});

test('the weeks of the attendance chart start on Monday', async () => {
  const { addMark, getDashboard } = await createAttendanceScenario();
  await addMark('2027-01-03', 'absent');
  await addMark('2027-01-04', 'present');

  const { weeklyAttendance } = await getDashboard();

  expect(weeklyAttendance.slice(-3)).toEqual([
    { firstDate: '2026-12-21', percent: null },
    { firstDate: '2026-12-28', percent: 0 },
    { firstDate: '2027-01-04', percent: 100 },
  ]);
});

test.each<[AttendanceStatus[], number]>([
  [['present', 'absent', 'excused', 'absent'], 1],
  [['absent', 'absent', 'absent'], 1],
  [['absent', 'absent'], 0],
  [['absent', 'present', 'absent', 'absent'], 0],
  [['absent', 'absent', 'absent', 'makeup'], 0],
])('the marks %j give an absentee count of %i', async (statuses, absenteeCount) => {
  const { addDailyMarks, getDashboard } = await createAttendanceScenario();
  await addDailyMarks(statuses);

  expect(await getDashboard()).toMatchObject({ absenteeCount });
});

test('an absentee is listed with the consecutive absences and the guardian', async () => {
  const { school, addDailyMarks } = await createAttendanceScenario();
  await addDailyMarks(['absent', 'present', 'absent', 'absent', 'absent', 'absent']);

  expect(await server.call(school.admin, 'listAbsentees')).toMatchObject({
    items: [
      { childName: 'Dziecko 01', guardianName: 'Opiekun 01', missedCount: 4, firstMissedDate: '2027-01-03' },
    ],
  });
});

test('a child who has left is not an absentee', async () => {
  const { groupId, addDailyMarks, getDashboard } = await createAttendanceScenario();
  await addDailyMarks(['absent', 'absent', 'absent']);
  await server.db
    .updateTable('enrolments')
    .set({ lastDate: '2027-01-06' })
    .where('groupId', '=', groupId)
    .execute();

  expect(await getDashboard()).toMatchObject({ absenteeCount: 0 });
});

test('only a recent class that ended with an expected child and no mark is unmarked', async () => {
  const { school, groupId, addMark, addReport, getDashboard } = await createAttendanceScenario();
  const unmarkedClass = await school.addClass(groupId, '2027-01-06');
  await addMark('2027-01-05', 'present');
  await addReport('2027-01-04');
  await school.addClass(groupId, '2027-01-03', { status: 'cancelled' });
  await school.addClass(groupId, '2027-01-07', { startTime: '09:30', endTime: '10:30' });
  await school.addClass(groupId, '2026-12-23');
  await school.addClass((await school.addGroup()).id, '2027-01-06');

  expect(await getDashboard()).toMatchObject({ unmarkedClassCount: 1 });
  expect(await server.call(school.admin, 'listUnmarkedClasses')).toMatchObject({
    items: [{ id: unmarkedClass.id }],
  });
});
