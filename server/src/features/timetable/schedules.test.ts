import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { createTimetableScenario } from '../../../../test/support/timetableScenario';

const server = await startTestServer();

test('without dates a schedule covers whole weeks, from 2 back to 8 ahead', async () => {
  const { guardian } = await createTimetableScenario(server);

  expect(await server.call(guardian, 'getGuardianSchedule')).toMatchObject({
    firstDate: '2026-12-21',
    lastDate: '2027-03-07',
  });
});

test("a week starts at Monday's midnight in the school's time zone", async () => {
  const { teacher } = await createTimetableScenario(server);
  server.clock.setInstant('2027-01-10T23:00:00Z');

  expect(await server.call(teacher, 'getTeacherSchedule')).toMatchObject({ firstDate: '2026-12-28' });
});

test('a schedule holds the classes on whose dates the child was enrolled', async () => {
  const { guardian, enrolment, addSeries } = await createTimetableScenario(server);
  await addSeries();
  const dates = { firstDate: '2027-01-19', lastDate: '2027-01-26' };
  await server.db.updateTable('enrolments').set(dates).where('id', '=', enrolment.id).execute();

  const { classes } = await server.call(guardian, 'getGuardianSchedule');

  expect(classes.map(({ date }) => date)).toEqual(['2027-01-19', '2027-01-26']);
});

test('a guardian gets a row for each own child and none for classmates', async () => {
  const { school, guardian, groupId } = await createTimetableScenario(server);
  await school.enrolChild((await school.addChild(guardian.guardianId, { name: 'Jan Nowak' })).id, groupId);
  await school.addEnrolledChildren(groupId, 2);
  await school.addClass(groupId, '2027-01-12');

  const { classes } = await server.call(guardian, 'getGuardianSchedule');

  expect(classes.map(({ childName }) => childName)).toEqual(['Jan Nowak', 'Zosia Nowak']);
});

test("a booked make-up is in the guest's schedule", async () => {
  const { school, groupId, addGuest } = await createTimetableScenario(server);
  const { guestGuardian } = await addGuest((await school.addClass(groupId, '2027-01-12')).id);

  expect((await server.call(guestGuardian, 'getGuardianSchedule')).classes).toMatchObject([
    { groupName: 'Jazz', isGuest: false },
    { groupName: 'Balet', isGuest: true },
  ]);
});

test("a location's day off shows in a week that the series skipped", async () => {
  const { school, guardian, addSeries } = await createTimetableScenario(server);
  const week = { firstDate: '2027-01-18', lastDate: '2027-01-24' };
  await school.insertRow('daysOff', { name: 'Remont', locationId: school.locationId, ...week });
  await addSeries();

  expect(await server.call(guardian, 'getGuardianSchedule', week)).toMatchObject({
    classes: [],
    daysOff: [{ name: 'Remont', locationName: 'Mokotów' }],
  });
});

test("a teacher's class counts enrolled children, reports and guests", async () => {
  const { school, teacher, guardian, child, groupId, addGuest } = await createTimetableScenario(server);
  const { id: classId } = await school.addClass(groupId, '2027-01-12');
  await school.addEnrolledChildren(groupId, 2);
  await addGuest(classId);
  await server.call(guardian, 'reportAbsence', { classId, childId: child.id });

  expect((await server.call(teacher, 'getTeacherSchedule')).classes).toMatchObject([
    { enrolledCount: 3, awayCount: 1, guestCount: 1, markedCount: 0 },
  ]);
});

test.each(['locationId', 'roomId', 'teacherId', 'groupId'] as const)(
  'the office filters a week by %s',
  async (key) => {
    const { school, admin, teacher, groupId, addBranchRoom } = await createTimetableScenario(server);
    await school.addClass(groupId, '2027-01-11');
    const otherGroup = await school.addGroup({ name: 'Jazz' });
    await school.addClass(otherGroup.id, '2027-01-17', { roomId: (await addBranchRoom()).id });
    const values = {
      locationId: school.locationId,
      roomId: school.roomId,
      teacherId: teacher.membershipId,
      groupId,
    };

    const { classes } = await server.call(admin, 'getTimetableWeek', {
      date: '2027-01-14',
      [key]: values[key],
    });

    expect(classes).toMatchObject([{ groupName: 'Balet' }]);
  },
);
