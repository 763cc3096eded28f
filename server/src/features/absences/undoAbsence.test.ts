import { expect, test } from 'vitest';
import { createAttendanceScenario } from '../../../../test/support/attendanceScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

/** A full class of one whose only child is reported absent, and a guest who can book the freed seat. */
async function createFreedSeatScenario() {
  const scenario = await createAttendanceScenario(server, { capacity: 1 });
  const { admin, guardian, classId, childId } = scenario;
  await server.call(admin, 'updateMakeupSettings', { areFreedSeatsBookable: true });
  await scenario.reportAbsence();
  const guestsOwnClass = await scenario.addSlot();
  const guest = await scenario.addFamily(guestsOwnClass.groupId);
  const makeupId = await guest.earnMakeup(guestsOwnClass.id);
  return {
    ...scenario,
    bookSeat: () => server.call(guest.guardian, 'bookMakeup', { makeupId, classId }),
    undoReport: () => server.call(guardian, 'undoAbsence', { classId, childId }),
  };
}

test('undoing a report cancels its make-up and the booking', async () => {
  const { guardian, classId, childId, addSlot, earnBookedMakeup, getParticipation } =
    await createAttendanceScenario(server);
  await earnBookedMakeup((await addSlot()).id);

  await server.call(guardian, 'undoAbsence', { classId, childId });

  expect(await getParticipation()).toMatchObject({
    status: null,
    makeup: { status: 'cancelled', targetClass: null },
  });
});

test.each([
  ['14:00', 1],
  ['16:00', 0],
])('a new report at %s after an undo earns %i make-ups', async (time, makeupCount) => {
  const { guardian, classId, childId, reportAbsence } = await createAttendanceScenario(server);
  await reportAbsence();
  await server.call(guardian, 'undoAbsence', { classId, childId });
  server.clock.setWarsawTime('2027-01-19', time);

  expect(await reportAbsence()).toMatchObject({ makeupCount });
});

test('a report cannot be undone once the class has started', async () => {
  const { guardian, classId, childId, reportAbsence } = await createAttendanceScenario(server);
  await reportAbsence();
  server.clock.setWarsawTime('2027-01-19', '17:00');

  await expect(server.call(guardian, 'undoAbsence', { classId, childId })).rejects.toMatchObject({
    code: 'absence_class_started',
  });
});

test('a report whose make-up is used cannot be undone', async () => {
  const { guardian, classId, childId, addSlot, earnBookedMakeup, listRecords } =
    await createAttendanceScenario(server);
  await earnBookedMakeup((await addSlot({ date: '2027-01-14' })).id);
  server.clock.setWarsawTime('2027-01-14', '17:00');

  await expect(server.call(guardian, 'undoAbsence', { classId, childId })).rejects.toMatchObject({
    code: 'makeup_used',
  });
  expect(await listRecords()).toMatchObject([{ status: 'excused' }]);
});

test('a report whose seat is taken cannot be undone', async () => {
  const { bookSeat, undoReport, listRecords } = await createFreedSeatScenario();
  await bookSeat();

  await expect(undoReport()).rejects.toMatchObject({ code: 'absence_seat_taken' });
  expect(await listRecords()).toMatchObject([{ status: 'excused' }]);
});

test('of a simultaneous undo and booking of the freed seat, exactly one succeeds', async () => {
  const { bookSeat, undoReport } = await createFreedSeatScenario();

  const results = await Promise.allSettled([bookSeat(), undoReport()]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
