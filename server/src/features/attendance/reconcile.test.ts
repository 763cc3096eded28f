import { expect, test } from 'vitest';
import { createAttendanceScenario } from '../../../../test/support/attendanceScenario';
import { startTestServer } from '../../../../test/support/testServer';
import {
  cancelGrantsOfRestoredClasses,
  cancelUnusedMakeups,
  returnMakeupsOfCancelledClasses,
} from '../makeups';
import { reconcileChildAttendance, reconcileMovedClasses } from './reconcile';

const server = await startTestServer();

test.each([
  ['2027-01-20', '2027-02-18'],
  ['2027-02-16', '2027-02-23'],
])('a target cancelled on %s returns the make-up until %s', async (today, lastDate) => {
  const { school, addSlot, earnBookedMakeup, getMakeup } = await createAttendanceScenario(server);
  const slot = await addSlot({ date: '2027-02-17' });
  const makeupId = await earnBookedMakeup(slot.id);
  server.clock.setWarsawTime(today);

  await school.runInScope((scope) => returnMakeupsOfCancelledClasses(scope, [slot.id]));

  server.clock.setWarsawTime(lastDate, '23:59');
  expect(await getMakeup(makeupId)).toMatchObject({ status: 'available', targetClass: null, lastDate });
});

test('a target cancelled after it was marked returns the make-up and drops the mark', async () => {
  const { school, addSlot, earnBookedMakeup, buildMark, saveMarks, listRecords, getMakeup } =
    await createAttendanceScenario(server);
  const slot = await addSlot();
  const makeupId = await earnBookedMakeup(slot.id);
  server.clock.setWarsawTime(slot.date, '17:05');
  await saveMarks([buildMark('present', { classId: slot.id })]);

  await school.runInScope((scope) => returnMakeupsOfCancelledClasses(scope, [slot.id]));

  expect(await getMakeup(makeupId)).toMatchObject({ status: 'available' });
  expect(await listRecords(slot.id)).toEqual([]);
});

test('enrolling in the group of a booking returns the make-up', async () => {
  const { school, childId, addSlot, earnBookedMakeup, getMakeup } = await createAttendanceScenario(server);
  const slot = await addSlot();
  const makeupId = await earnBookedMakeup(slot.id);
  await school.enrolChild(childId, slot.groupId);

  await school.runInScope((scope) => reconcileChildAttendance(scope, [childId]));

  expect(await getMakeup(makeupId)).toMatchObject({ status: 'available' });
});

test('a guest who enrols on the day of the make-up is on its roster once', async () => {
  const { school, teacher, childId, addSlot, earnBookedMakeup } = await createAttendanceScenario(server);
  const slot = await addSlot();
  await earnBookedMakeup(slot.id);
  server.clock.setWarsawTime(slot.date, '19:00');

  await school.enrolChild(childId, slot.groupId, { firstDate: slot.date });

  expect((await server.call(teacher, 'getRoster', { classId: slot.id })).roster.entries).toHaveLength(1);
});

test('ending an enrolment drops the reports of later classes with their make-ups', async () => {
  const { school, childId, earnMakeup, listRecords, getMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnMakeup();
  await server.db
    .updateTable('enrolments')
    .set({ lastDate: '2027-01-10' })
    .where('childId', '=', childId)
    .execute();

  await school.runInScope((scope) => reconcileChildAttendance(scope, [childId]));

  expect(await listRecords()).toEqual([]);
  expect(await getMakeup(makeupId)).toMatchObject({ status: 'cancelled' });
});

test.each([
  ['2027-01-20', 'cancelled'],
  ['2027-01-22', 'used'],
])('a withdrawal on %s leaves a make-up booked for 21 January %s', async (today, status) => {
  const { school, childId, groupId, addSlot, earnBookedMakeup, getMakeup } =
    await createAttendanceScenario(server);
  const makeupId = await earnBookedMakeup((await addSlot()).id);
  server.clock.setWarsawTime(today);

  await school.runInScope((scope) => cancelUnusedMakeups(scope, childId, groupId));

  expect(await getMakeup(makeupId)).toMatchObject({ status });
});

test('a withdrawal cancels the make-ups of the group from which the child was moved', async () => {
  const { school, childId, addSlot, earnMakeup, getMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnMakeup();
  const { groupId } = await addSlot();
  const { id: previousEnrolmentId } = await server.db
    .updateTable('enrolments')
    .set({ lastDate: '2027-01-19' })
    .where('childId', '=', childId)
    .returning('id')
    .executeTakeFirstOrThrow();
  await school.enrolChild(childId, groupId, { firstDate: '2027-01-20', previousEnrolmentId });
  server.clock.setWarsawTime('2027-01-25');

  await school.runInScope((scope) => cancelUnusedMakeups(scope, childId, groupId));

  expect(await getMakeup(makeupId)).toMatchObject({ status: 'cancelled' });
});

test("a withdrawal keeps the make-ups of the child's other group", async () => {
  const { school, childId, addSlot, earnMakeup, getMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnMakeup();
  const { groupId } = await addSlot();
  await school.enrolChild(childId, groupId);

  await school.runInScope((scope) => cancelUnusedMakeups(scope, childId, groupId));

  expect(await getMakeup(makeupId)).toMatchObject({ status: 'available' });
});

test('moving a missed class later keeps the report and extends the make-up', async () => {
  const { school, classId, earnMakeup, listRecords, getMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnMakeup();
  await server.db
    .updateTable('classes')
    .set({ date: '2027-01-22', startsAt: '2027-01-22T16:00:00Z', endsAt: '2027-01-22T17:00:00Z' })
    .where('id', '=', classId)
    .execute();

  await school.runInScope((scope) => reconcileMovedClasses(scope, [classId]));

  expect(await listRecords()).toMatchObject([{ status: 'excused' }]);
  expect(await getMakeup(makeupId)).toMatchObject({ status: 'available', lastDate: '2027-02-21' });
});

test('restoring a class cancels the unbooked make-ups granted for it', async () => {
  const { school, admin, classId, getParticipation } = await createAttendanceScenario(server);
  await server.call(admin, 'grantMakeups', { classId });

  await school.runInScope((scope) => cancelGrantsOfRestoredClasses(scope, [classId]));

  expect(await getParticipation()).toMatchObject({ makeup: { status: 'cancelled' } });
});
