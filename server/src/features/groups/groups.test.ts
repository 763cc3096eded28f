import { expect, test } from 'vitest';
import type { SchoolFixture } from '../../../../dev/fixtures/SchoolFixture';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const groupValues = {
  name: 'Jazz',
  capacity: 10,
  monthlyPrice: 18_000,
  makeupWindowDays: 30,
  firstDate: '2027-01-11',
};

function addSeries(
  school: SchoolFixture,
  groupId: string,
  startTime: string,
  firstDate: string,
  lastDate: string,
) {
  return school.insertRow('classSeries', {
    groupId,
    roomId: school.roomId,
    weekday: 2,
    startTime,
    endTime: '19:00',
    firstDate,
    lastDate,
  });
}

test('a listed group shows its weekly time, room, teacher and counts', async () => {
  const school = await server.createSchool();
  const group = await school.addGroup({ teacherId: (await school.addTeacher()).membershipId });
  await addSeries(school, group.id, '17:00', '2027-01-05', '2027-06-22');
  await school.addEnrolledChildren(group.id, 2);
  await school.insertRow('enrolmentRequests', {
    groupId: group.id,
    status: 'waitlist',
    childName: 'Ola',
    createdAt: school.now,
  });

  expect(await server.call(school.admin, 'listGroups')).toMatchObject([
    {
      teacherName: 'Marta Wiśniewska',
      weeklyTimes: [{ weekday: 2, startTime: '17:00', roomName: 'Sala Lustrzana', locationName: 'Mokotów' }],
      enrolledCount: 2,
      waitingCount: 1,
    },
  ]);
});

test.each([
  ['2026-12-01', '17:00'],
  ['2027-02-01', '17:00'],
  ['2027-03-01', '18:00'],
])('on %s a group whose time changes in March is listed at %s', async (date, startTime) => {
  const school = await server.createSchool();
  const group = await school.addGroup();
  await addSeries(school, group.id, '17:00', '2027-01-05', '2027-02-23');
  await addSeries(school, group.id, '18:00', '2027-03-02', '2027-06-22');
  server.clock.setWarsawTime(date);

  expect(await server.call(school.admin, 'listGroups')).toMatchObject([{ weeklyTimes: [{ startTime }] }]);
});

test.each([
  ['capacity', 0],
  ['capacity', 201],
  ['monthlyPrice', -1],
  ['monthlyPrice', 1_000_001],
  ['lastDate', '2027-01-10'],
])('a group with %s %s is refused', async (field, value) => {
  const { admin } = await server.createSchool();

  await expect(server.call(admin, 'createGroup', { ...groupValues, [field]: value })).rejects.toMatchObject({
    code: 'validation_failed',
    field,
  });
});

test("a guardian's membership is refused as a group's teacher", async () => {
  const school = await server.createSchool();
  const teacherId = (await school.addGuardian()).membershipId;

  await expect(server.call(school.admin, 'createGroup', { ...groupValues, teacherId })).rejects.toMatchObject(
    { field: 'teacherId' },
  );
});

test('an unused group is deleted', async () => {
  const { admin } = await server.createSchool();
  const { id: groupId } = await server.call(admin, 'createGroup', groupValues);

  await server.call(admin, 'deleteGroup', { groupId });

  expect(await server.call(admin, 'listGroups')).toEqual([]);
});

test('a group with a class cannot be deleted', async () => {
  const school = await server.createSchool();
  const { id: groupId } = await school.addGroup();
  await school.addClass(groupId, '2027-01-05');

  await expect(server.call(school.admin, 'deleteGroup', { groupId })).rejects.toMatchObject({
    code: 'group_has_history',
  });
});

test('a teacher lists only their own active groups, without prices', async () => {
  const school = await server.createSchool();
  const teacher = await school.addTeacher();
  const { id } = await school.addGroup({ teacherId: teacher.membershipId });
  await school.addGroup({ teacherId: teacher.membershipId, isActive: false });
  await school.addGroup();

  expect(await server.call(teacher, 'listTeacherGroups')).toEqual([
    { id, name: 'Balet', weeklyTimes: [], enrolledCount: 0 },
  ]);
});

test("participants carry the safety note and every guardian's contacts, the primary one first", async () => {
  const school = await server.createSchool();
  const teacher = await school.addTeacher();
  const { id: groupId } = await school.addGroup({ teacherId: teacher.membershipId });
  const mother = await school.addGuardianRecord({ name: 'Zofia Lis', phone: '601234567' });
  const father = await school.addGuardianRecord({ name: 'Adam Lis', email: 'adam@example.com' });
  const child = await school.addChild(mother.id, { safetyNote: 'Astma' });
  await school.insertRow('childGuardians', { childId: child.id, guardianId: father.id });
  await school.enrolChild(child.id, groupId);

  const { participants } = await server.call(teacher, 'getParticipants', { groupId });

  expect(participants).toMatchObject([
    { safetyNote: 'Astma', guardians: [{ phone: '601234567' }, { email: 'adam@example.com' }] },
  ]);
});

test('a withdrawn child is not a participant', async () => {
  const school = await server.createSchool();
  const { id: groupId } = await school.addGroup();
  const child = await school.addChild((await school.addGuardianRecord()).id);
  await school.enrolChild(child.id, groupId, { lastDate: school.today, withdrawnAt: school.now });

  expect(await server.call(school.admin, 'getParticipants', { groupId })).toMatchObject({ participants: [] });
});
