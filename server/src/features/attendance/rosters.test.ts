import { expect, test } from 'vitest';
import { createAttendanceScenario } from '../../../../test/support/attendanceScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test("the roster shows a report with its author and the school's local time", async () => {
  const { teacher, classId, reportAbsence } = await createAttendanceScenario(server);
  await reportAbsence();

  const { roster } = await server.call(teacher, 'getRoster', { classId });

  expect(roster.entries).toMatchObject([
    {
      status: 'excused',
      isReported: true,
      markedByName: 'Anna Nowak',
      markedAt: { instant: '2027-01-07T09:00:00.000Z', date: '2027-01-07', time: '10:00' },
    },
  ]);
});

test('the roster is in Polish alphabetical order with the guests last', async () => {
  const { school, guardian, teacher, addSlot, earnBookedMakeup } = await createAttendanceScenario(server);
  const slot = await addSlot();
  for (const name of ['Żaneta', 'Łucja', 'Maja']) {
    await school.enrolChild((await school.addChild(guardian.guardianId, { name })).id, slot.groupId);
  }
  await earnBookedMakeup(slot.id);

  const { roster, children } = await server.call(teacher, 'getRoster', { classId: slot.id });

  const names = roster.entries.map(({ childId }) => children.find(({ id }) => id === childId)?.name);
  expect(names).toEqual(['Łucja', 'Maja', 'Żaneta', 'Zosia Nowak']);
});

test("a substitute gets the contacts of a covered class's guest", async () => {
  const { school, guardian, addSlot, earnBookedMakeup } = await createAttendanceScenario(server);
  const substitute = await school.addTeacher();
  const coveredClass = await school.addClass((await addSlot()).groupId, '2027-01-14', {
    substituteTeacherId: substitute.membershipId,
  });
  await earnBookedMakeup(coveredClass.id);

  expect(await server.call(substitute, 'listTeacherRosters')).toMatchObject({
    rosters: [{ id: coveredClass.id, entries: [{ isGuest: true }] }],
    children: [{ guardians: [{ phone: '601234567', email: guardian.email }] }],
  });
});

test("a substitute cannot open the group's other classes", async () => {
  const { school, groupId, classId } = await createAttendanceScenario(server);
  const substitute = await school.addTeacher();
  await school.addClass(groupId, '2027-01-12', { substituteTeacherId: substitute.membershipId });

  await expect(server.call(substitute, 'getRoster', { classId })).rejects.toMatchObject({ status: 404 });
});

test('the prefetched rosters cover the past 7 and the next 14 days', async () => {
  const { school, teacher, groupId } = await createAttendanceScenario(server);
  for (const date of ['2026-12-30', '2026-12-31', '2027-01-21', '2027-01-22']) {
    await school.addClass(groupId, date);
  }

  const { rosters } = await server.call(teacher, 'listTeacherRosters');

  expect(rosters.map(({ date }) => date)).toEqual(['2026-12-31', '2027-01-19', '2027-01-21']);
});

test('a roster holds the children enrolled on its date', async () => {
  const { school, teacher, groupId, childId } = await createAttendanceScenario(server);
  await school.addClass(groupId, '2027-01-12');
  await server.db
    .updateTable('enrolments')
    .set({ lastDate: '2027-01-12' })
    .where('childId', '=', childId)
    .execute();

  const { rosters } = await server.call(teacher, 'listTeacherRosters');

  expect(rosters.map(({ entries }) => entries.length)).toEqual([1, 0]);
});

test.each([
  ['2027-01-26', { safetyNote: 'Astma', guardians: [{ phone: '601234567' }] }],
  ['2027-01-27', { safetyNote: null, guardians: [] }],
])('on %s, the substitute of the class of 19 January sees %j', async (date, expectedChild) => {
  const { school, admin, classId, childId } = await createAttendanceScenario(server);
  const substitute = await school.addTeacher();
  await server.call(admin, 'setSubstitute', { classId, teacherId: substitute.membershipId });
  await server.db.updateTable('children').set({ safetyNote: 'Astma' }).where('id', '=', childId).execute();

  server.clock.setWarsawTime(date);

  expect((await server.call(substitute, 'getRoster', { classId })).children).toMatchObject([expectedChild]);
});
