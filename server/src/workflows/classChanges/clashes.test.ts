import type { ApiArgs } from '@attendance/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { createTimetableScenario } from '../../../../test/support/timetableScenario';

const server = await startTestServer();
const date = '2027-01-12';

/** The room and the teacher are booked from 17:00 to 18:00. `addClass` plans a class for another group. */
async function createBookedRoom() {
  const scenario = await createTimetableScenario(server);
  const { school, admin, groupId, regularTimes } = scenario;
  const { id: classId } = await school.addClass(groupId, date);
  const otherGroup = await school.addGroup({ name: 'Jazz' });
  const addClass = (values: Partial<ApiArgs<'createClass'>> = {}) =>
    server.call(admin, 'createClass', { groupId: otherGroup.id, date, ...regularTimes, ...values });
  return { ...scenario, classId, addClass };
}

test('a class that overlaps another in its room is a clash', async () => {
  const { addClass } = await createBookedRoom();

  await expect(addClass({ startTime: '17:30', endTime: '18:30' })).rejects.toMatchObject({
    code: 'class_clash',
    details: {
      clashCount: 1,
      clashes: [{ kind: 'room', name: 'Sala Lustrzana', groupName: 'Balet', date, startTime: '17:00' }],
    },
  });
});

test('a class that starts when another ends is no clash', async () => {
  const { addClass } = await createBookedRoom();

  await expect(addClass({ startTime: '18:00', endTime: '19:00' })).resolves.toHaveProperty('id');
});

test('an admin can override a clash', async () => {
  const { addClass } = await createBookedRoom();

  await expect(addClass({ allowsClashes: true })).resolves.toHaveProperty('id');
});

test('a teacher booked in two rooms at once is a clash', async () => {
  const { groupId, addBranchRoom, addClass } = await createBookedRoom();

  await expect(addClass({ groupId, roomId: (await addBranchRoom()).id })).rejects.toMatchObject({
    details: { clashes: [{ kind: 'teacher', name: 'Marta Wiśniewska' }] },
  });
});

test('a substitute who teaches at that time is a clash', async () => {
  const { admin, teacher, addBranchRoom, addClass } = await createBookedRoom();
  const { id: classId } = await addClass({ roomId: (await addBranchRoom()).id });

  await expect(
    server.call(admin, 'setSubstitute', { classId, teacherId: teacher.membershipId }),
  ).rejects.toMatchObject({
    details: { clashes: [{ kind: 'teacher' }] },
  });
});

test('restoring a class whose room was given away is a clash', async () => {
  const { admin, classId, addClass } = await createBookedRoom();
  await server.call(admin, 'cancelClass', { classId });
  await addClass();

  await expect(server.call(admin, 'restoreClass', { classId })).rejects.toMatchObject({
    code: 'class_clash',
  });
});

test('of several admins booking a room at once, one succeeds', async () => {
  const { laterTimes, addClass } = await createBookedRoom();

  const results = await Promise.allSettled([1, 2, 3, 4].map(() => addClass(laterTimes)));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a change refused for a clash saves nothing and notifies nobody', async () => {
  const { guardian, addSeries, listHeldDates, listNotices } = await createBookedRoom();

  await expect(addSeries()).rejects.toMatchObject({ code: 'class_clash' });

  expect(await listHeldDates()).toEqual([date]);
  expect(await listNotices(guardian)).toEqual([]);
  expect(await server.readMail(guardian.email)).toEqual([]);
});
