import { expect, test } from 'vitest';
import { createAttendanceScenario } from '../../../../test/support/attendanceScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function countSuccesses(requests: Promise<unknown>[]) {
  return (await Promise.allSettled(requests)).filter(({ status }) => status === 'fulfilled').length;
}

test.each([
  [false, 1],
  [true, 3],
])(
  'with freed seats bookable set to %s, %i of four families get into a class of 8 with 7 enrolled and 2 away',
  async (areFreedSeatsBookable, expectedCount) => {
    const { admin, addSlot, addFamily } = await createAttendanceScenario(server);
    await server.call(admin, 'updateMakeupSettings', { areFreedSeatsBookable });
    const { id: classId, children } = await addSlot({ group: { capacity: 8 }, childCount: 7 });
    for (const child of children.slice(0, 2)) {
      await server.call(admin, 'reportAbsence', { classId, childId: child.id });
    }
    const bookings = await Promise.all(
      Array.from({ length: 4 }, async () => {
        const { guardian, earnMakeup } = await addFamily();
        return { guardian, makeupId: await earnMakeup() };
      }),
    );

    const successCount = await countSuccesses(
      bookings.map(({ guardian, makeupId }) => server.call(guardian, 'bookMakeup', { makeupId, classId })),
    );

    expect(successCount).toBe(expectedCount);
  },
);

test('freed seats are not bookable by default', async () => {
  const { admin } = await server.createSchool();

  expect(await server.call(admin, 'getMakeupSettings')).toEqual({ areFreedSeatsBookable: false });
});

test('one child cannot book two overlapping classes at once', async () => {
  const { school, guardian, groupId, addSlot, earnMakeup } = await createAttendanceScenario(server);
  const secondMissedClass = await school.addClass(groupId, '2027-01-26');
  const bookings = [
    { makeupId: await earnMakeup(), classId: (await addSlot()).id },
    { makeupId: await earnMakeup(secondMissedClass.id), classId: (await addSlot()).id },
  ];

  expect(await countSuccesses(bookings.map((booking) => server.call(guardian, 'bookMakeup', booking)))).toBe(
    1,
  );
});

test('a booking can be moved until 2 hours before its class', async () => {
  const { guardian, addSlot, earnBookedMakeup, getMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnBookedMakeup((await addSlot()).id);
  const laterSlot = await addSlot({ date: '2027-01-28' });
  server.clock.setWarsawTime('2027-01-21', '15:00');

  await server.call(guardian, 'bookMakeup', { makeupId, classId: laterSlot.id });

  expect(await getMakeup(makeupId)).toMatchObject({
    targetClass: { id: laterSlot.id },
    changeDeadline: { date: '2027-01-28', time: '15:00' },
  });
});

test('a booking cannot be cancelled later than 2 hours before its class', async () => {
  const { guardian, addSlot, earnBookedMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnBookedMakeup((await addSlot()).id);
  server.clock.setInstant('2027-01-21T14:00:01Z');

  await expect(server.call(guardian, 'cancelMakeupBooking', { makeupId })).rejects.toMatchObject({
    code: 'booking_deadline_passed',
  });
});

test('cancelling a booking makes the make-up available with its original deadline', async () => {
  const { guardian, addSlot, earnBookedMakeup, getMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnBookedMakeup((await addSlot({ date: '2027-02-18' })).id);
  server.clock.setWarsawTime('2027-02-17');

  await server.call(guardian, 'cancelMakeupBooking', { makeupId });

  expect(await getMakeup(makeupId)).toMatchObject({
    status: 'available',
    targetClass: null,
    lastDate: '2027-02-18',
  });
});

test('a refused move keeps the existing booking', async () => {
  const { guardian, addSlot, earnBookedMakeup, getMakeup } = await createAttendanceScenario(server);
  const slot = await addSlot();
  const makeupId = await earnBookedMakeup(slot.id);
  const fullSlot = await addSlot({ group: { capacity: 1 }, childCount: 1 });

  await expect(server.call(guardian, 'bookMakeup', { makeupId, classId: fullSlot.id })).rejects.toMatchObject(
    {
      code: 'slot_unavailable',
    },
  );

  expect(await getMakeup(makeupId)).toMatchObject({ targetClass: { id: slot.id } });
});

test('a no-show spends the make-up', async () => {
  const { guardian, addSlot, earnBookedMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnBookedMakeup((await addSlot()).id);
  const laterSlot = await addSlot({ date: '2027-01-28' });
  server.clock.setWarsawTime('2027-01-22');

  await expect(
    server.call(guardian, 'bookMakeup', { makeupId, classId: laterSlot.id }),
  ).rejects.toMatchObject({
    code: 'makeup_used',
  });
});

test('a revoked make-up cannot be booked', async () => {
  const { admin, guardian, addSlot, earnMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnMakeup();

  await server.call(admin, 'revokeMakeup', { makeupId });

  await expect(
    server.call(guardian, 'bookMakeup', { makeupId, classId: (await addSlot()).id }),
  ).rejects.toMatchObject({
    code: 'makeup_unavailable',
  });
});

test('a grant to a class skips the children who already have a make-up for it', async () => {
  const { school, admin, groupId, classId, earnMakeup } = await createAttendanceScenario(server);
  await school.addEnrolledChildren(groupId, 2);
  await earnMakeup();

  expect(await server.call(admin, 'grantMakeups', { classId })).toEqual({ grantedCount: 2 });
});

test('a grant to one child leaves the classmates out', async () => {
  const { admin, classId, childId, addFamily } = await createAttendanceScenario(server);
  const classmate = await addFamily();

  expect(await server.call(admin, 'grantMakeups', { classId, childId })).toEqual({ grantedCount: 1 });
  expect(await classmate.getParticipation()).toMatchObject({ makeup: null });
});

test('a grant renews an expired make-up for 7 days', async () => {
  const { admin, classId, childId, earnMakeup, getMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnMakeup();
  server.clock.setWarsawTime('2027-03-01');

  await server.call(admin, 'grantMakeups', { classId, childId });

  expect(await getMakeup(makeupId)).toMatchObject({ status: 'available', lastDate: '2027-03-08' });
});

test('the sweep stores a booking as used once its class has started', async () => {
  const { addSlot, earnBookedMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnBookedMakeup((await addSlot()).id);
  server.clock.setWarsawTime('2027-01-21', '17:00');

  await server.runSweeps();

  expect(await server.db.selectFrom('makeups').select('status').where('id', '=', makeupId).execute()).toEqual(
    [{ status: 'used' }],
  );
});
