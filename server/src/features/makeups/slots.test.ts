import { expect, test } from 'vitest';
import { createAttendanceScenario } from '../../../../test/support/attendanceScenario';
import type { TestCaller } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function listSlotIds(guardian: TestCaller, makeupId: string) {
  return (await server.call(guardian, 'listMakeupSlots', { makeupId })).items.map(({ id }) => id);
}

test('slots end with the local day that is the missed date plus the window', async () => {
  const { school, guardian, groupId, addSlot, earnMakeup } = await createAttendanceScenario(server);
  const lastSlot = await addSlot({ date: '2027-04-08', startTime: '19:00', endTime: '20:00' });
  await addSlot({ date: '2027-04-09', startTime: '09:00', endTime: '10:00' });

  const makeupId = await earnMakeup((await school.addClass(groupId, '2027-03-09')).id);

  expect(await listSlotIds(guardian, makeupId)).toEqual([lastSlot.id]);
});

test.each([
  ['2027-04-08T21:59:59Z', 'available'],
  ['2027-04-08T22:00:00Z', 'expired'],
])('at %s a make-up for 9 March is %s, both as read and as the sweep stores it', async (instant, status) => {
  const { school, groupId, earnMakeup, getMakeup } = await createAttendanceScenario(server);
  const makeupId = await earnMakeup((await school.addClass(groupId, '2027-03-09')).id);
  server.clock.setInstant(instant);

  expect(await getMakeup(makeupId)).toMatchObject({ status });
  await server.runSweeps();
  expect(await server.db.selectFrom('makeups').select('status').where('id', '=', makeupId).execute()).toEqual(
    [{ status }],
  );
});

test('slots are in groups at the same price with a free seat', async () => {
  const { guardian, addSlot, earnMakeup } = await createAttendanceScenario(server);
  const freeSlot = await addSlot({ childCount: 11 });
  await addSlot({ childCount: 5, group: { monthlyPrice: 18_000 } });
  await addSlot({ childCount: 12 });

  expect(await server.call(guardian, 'listMakeupSlots', { makeupId: await earnMakeup() })).toMatchObject({
    items: [{ id: freeSlot.id, freeSeatCount: 1 }],
    noSlotReason: null,
  });
});

test.each([
  ['no_free_seat', { childCount: 12 }],
  ['no_matching_group', { group: { monthlyPrice: 18_000 } }],
  ['no_matching_group', { group: { isActive: false } }],
  ['no_class_in_window', { date: '2027-02-19' }],
  ['no_class_in_window', { date: '2027-01-07', startTime: '10:00' }],
])('the reason for no slot is %s when the only other class is %j', async (noSlotReason, slot) => {
  const { guardian, addSlot, earnMakeup } = await createAttendanceScenario(server);
  await addSlot(slot);

  expect(await server.call(guardian, 'listMakeupSlots', { makeupId: await earnMakeup() })).toMatchObject({
    items: [],
    noSlotReason,
  });
});

test("a class that overlaps the child's other class is not a slot", async () => {
  const { school, guardian, groupId, addSlot, earnMakeup } = await createAttendanceScenario(server);
  const slot = await addSlot({ startTime: '17:30', endTime: '18:30' });
  await school.addClass(groupId, slot.date);

  expect(await server.call(guardian, 'listMakeupSlots', { makeupId: await earnMakeup() })).toMatchObject({
    items: [],
    noSlotReason: 'schedule_clash',
  });
});

test("a class that starts as the child's other class ends is a slot", async () => {
  const { school, guardian, groupId, addSlot, earnMakeup } = await createAttendanceScenario(server);
  const slot = await addSlot({ startTime: '18:00', endTime: '19:00' });
  await school.addClass(groupId, slot.date);

  expect(await listSlotIds(guardian, await earnMakeup())).toEqual([slot.id]);
});

test('a group that the child attends offers no slot', async () => {
  const { school, guardian, childId, addSlot, earnMakeup } = await createAttendanceScenario(server);
  await school.enrolChild(childId, (await addSlot()).groupId);

  expect(await listSlotIds(guardian, await earnMakeup())).toEqual([]);
});

test('a cancelled class is not a slot', async () => {
  const { school, guardian, addSlot, earnMakeup } = await createAttendanceScenario(server);
  const slot = await addSlot();
  await school.addClass(slot.groupId, '2027-01-28', { status: 'cancelled' });

  expect(await listSlotIds(guardian, await earnMakeup())).toEqual([slot.id]);
});

test("the missed group's category must match, ignoring case", async () => {
  const { guardian, addSlot, earnMakeup } = await createAttendanceScenario(server, { category: 'Pływanie' });
  const swimmingSlot = await addSlot({ group: { category: 'PŁYWANIE' } });
  await addSlot({ group: { category: 'Balet' } });
  await addSlot();

  expect(await listSlotIds(guardian, await earnMakeup())).toEqual([swimmingSlot.id]);
});

test('a missed group without a category accepts any category', async () => {
  const { guardian, addSlot, earnMakeup } = await createAttendanceScenario(server);
  const slot = await addSlot({ group: { category: 'Balet' } });

  expect(await listSlotIds(guardian, await earnMakeup())).toEqual([slot.id]);
});
