import { expect, test } from 'vitest';
import { createAttendanceScenario } from '../../../../test/support/attendanceScenario';
import { startTestServer } from '../../../../test/support/testServer';
import { createTimetableScenario } from '../../../../test/support/timetableScenario';

const server = await startTestServer();

async function createScenario() {
  const scenario = await createAttendanceScenario(server);
  const slot = { roomId: scenario.school.roomId, startTime: '17:00', endTime: '18:00' };
  return {
    ...scenario,
    moveClass: (classId: string, date: string) =>
      server.call(scenario.admin, 'updateClass', { ...slot, classId, date }),
  };
}

test('a late report earns a make-up when its class is postponed', async () => {
  const { classId, reportAbsence, moveClass, getParticipation } = await createScenario();
  server.clock.setWarsawTime('2027-01-19', '16:00');
  await reportAbsence();

  await moveClass(classId, '2027-01-22');

  expect(await getParticipation()).toMatchObject({ makeup: { status: 'available', lastDate: '2027-02-21' } });
});

test('postponing a class does not renew a revoked make-up', async () => {
  const { admin, classId, earnMakeup, moveClass, getMakeup } = await createScenario();
  const makeupId = await earnMakeup();
  await server.call(admin, 'revokeMakeup', { makeupId });

  await moveClass(classId, '2027-01-22');

  expect(await getMakeup(makeupId)).toMatchObject({ status: 'cancelled' });
});

test('a booking is not spent when its class is postponed after the start', async () => {
  const { addSlot, earnBookedMakeup, moveClass, getMakeup } = await createScenario();
  const slot = await addSlot();
  const makeupId = await earnBookedMakeup(slot.id);
  server.clock.setWarsawTime(slot.date, '17:10');
  await server.runSweeps();

  await moveClass(slot.id, '2027-01-25');

  expect(await getMakeup(makeupId)).toMatchObject({ status: 'booked' });
});

test("cancelling a booking deletes the guest's absence report", async () => {
  const { guardian, addSlot, earnBookedMakeup, reportAbsence, moveClass, listRecords } =
    await createScenario();
  const slot = await addSlot();
  const makeupId = await earnBookedMakeup(slot.id);
  server.clock.setWarsawTime(slot.date, '16:00');
  await reportAbsence(slot.id);
  await moveClass(slot.id, '2027-01-25');

  await server.call(guardian, 'cancelMakeupBooking', { makeupId });

  expect(await listRecords(slot.id)).toEqual([]);
});

test('a series edit cannot move a marked class to another date', async () => {
  const { admin, teacher, child, regularTimes, addSeries, getClassId } =
    await createTimetableScenario(server);
  await addSeries();
  const classId = await getClassId('2027-01-12');
  const markedAt = server.clock.setWarsawTime('2027-01-12', '16:55').toISOString();
  await server.call(teacher, 'markAttendanceBulk', {
    batchId: crypto.randomUUID(),
    marks: [{ classId, childId: child.id, status: 'present', markedAt, isAllPresent: false }],
  });

  await expect(
    server.call(admin, 'updateFollowingClasses', { ...regularTimes, classId, weekday: 4 }),
  ).rejects.toMatchObject({ code: 'class_has_marks' });
});
