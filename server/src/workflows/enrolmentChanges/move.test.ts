import { expect, test } from 'vitest';
import { createEnrolmentScenario } from '../../../../test/support/enrolment';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

/** On 3 March, a child of a Tuesday group at 20000 who can move to a Thursday group at 24000. */
async function createMove(capacity = 12) {
  server.clock.setWarsawTime('2027-03-03');
  const scenario = await createEnrolmentScenario(server, { capacity });
  const { school, admin } = scenario;
  const target = await school.addGroup({ name: 'Jazz', monthlyPrice: 24_000, capacity });
  const sourceClasses = await scenario.addWeeklyClasses('2027-03-02', '2027-05-04');
  await scenario.addWeeklyClasses('2027-03-04', '2027-05-06', target.id);
  const { child, enrolmentId } = await scenario.addEnrolledFamily();
  const listEnrolments = async () =>
    (await server.call(admin, 'getChildEnrolments', { childId: child.id })).enrolments;
  return {
    ...scenario,
    target,
    sourceClasses,
    child,
    enrolmentId,
    listEnrolments,
    getLatestEnrolmentId: async () => (await listEnrolments()).at(-1)!.id,
    moveChild: (firstDate: string) =>
      server.call(admin, 'moveEnrolment', { enrolmentId, groupId: target.id, firstDate }),
    listAmounts: async () => (await scenario.listUncancelledCharges()).map(({ amount }) => amount),
  };
}

test('a move keeps past attendance and shortens later rosters', async () => {
  const { school, group, admin, child, sourceClasses, moveChild } = await createMove();
  const [firstClass, , thirdClass] = sourceClasses;
  const mark = { classId: firstClass!.id, markedBy: admin.membershipId, markedAt: firstClass!.startsAt };
  for (const { id: childId } of [child, ...(await school.addEnrolledChildren(group.id, 2))]) {
    await school.insertRow('attendance', { ...mark, childId, status: 'present', source: 'teacher' });
  }
  server.clock.setWarsawTime('2027-03-10');

  await moveChild('2027-03-10');

  const { roster: pastRoster } = await server.call(admin, 'getRoster', { classId: firstClass!.id });
  const { roster: laterRoster } = await server.call(admin, 'getRoster', { classId: thirdClass!.id });
  expect(pastRoster.entries.map(({ status }) => status)).toEqual(['present', 'present', 'present']);
  expect(laterRoster.entries).toHaveLength(2);
});

test('a move charges its month once when billing runs afterwards', async () => {
  const { moveChild, billMonths, listAmounts } = await createMove();

  await moveChild('2027-03-10');
  await billMonths('2027-03', '2027-04');

  expect(await listAmounts()).toEqual([20_000, 24_000]);
});

test.each([
  ['2027-03-03', [20_000, 24_000, 24_000]],
  ['2027-04-01', [20_000, 24_000, 24_000]],
  ['2027-04-10', [20_000, 20_000, 24_000]],
])('a move from %s changes the charges issued for March to May to %j', async (firstDate, amounts) => {
  const { moveChild, billMonths, listAmounts } = await createMove();
  await billMonths('2027-03', '2027-04', '2027-05');

  await moveChild(firstDate);

  expect(await listAmounts()).toEqual(amounts);
});

test('two moves in one month charge it once', async () => {
  const { school, admin, addWeeklyClasses, moveChild, getLatestEnrolmentId, billMonths, listAmounts } =
    await createMove();
  const { id: groupId } = await school.addGroup({ monthlyPrice: 30_000 });
  await addWeeklyClasses('2027-03-05', '2027-04-02', groupId);
  await moveChild('2027-03-03');

  await server.call(admin, 'moveEnrolment', {
    enrolmentId: await getLatestEnrolmentId(),
    groupId,
    firstDate: '2027-03-03',
  });
  await billMonths('2027-03', '2027-04');

  expect(await listAmounts()).toEqual([20_000, 30_000]);
});

test('a move keeps the standing discount', async () => {
  const { admin, enrolmentId, moveChild, listEnrolments } = await createMove();
  await server.call(admin, 'setEnrolmentDiscount', { enrolmentId, discountPercent: 10 });

  await moveChild('2027-03-03');

  expect(await listEnrolments()).toMatchObject([{ groupName: 'Jazz', discountPercent: 10 }]);
});

test('a move to a full group changes nothing', async () => {
  const { school, target, moveChild, listEnrolments } = await createMove(1);
  await school.addEnrolledChildren(target.id, 1);

  await expect(moveChild('2027-03-10')).rejects.toMatchObject({ code: 'group_full' });

  expect(await listEnrolments()).toMatchObject([{ groupName: 'Balet', lastDate: null }]);
});

test('a move from a past date is refused', async () => {
  const { moveChild } = await createMove();

  await expect(moveChild('2027-03-02')).rejects.toMatchObject({
    field: 'firstDate',
    issue: { code: 'pastDate' },
  });
});

test.each([
  ['2027-03-09', '23:59', '1 Basia'],
  ['2027-03-10', '00:00', '1 Basia (offer)'],
])('with a move from 10 March, the list on %s at %s is "%s"', async (date, time, expected) => {
  const { applyAsVisitor, moveChild, describeWaitingList } = await createMove(1);
  await applyAsVisitor('Basia');
  await moveChild('2027-03-10');

  server.clock.setWarsawTime(date, time);
  await server.runSweeps();

  expect(await describeWaitingList()).toEqual([expected]);
});

test.each(['2027-03-10', '2027-04-01'])(
  'cancelling a move from %s restores the enrolment and its charges',
  async (firstDate) => {
    const { admin, moveChild, getLatestEnrolmentId, listEnrolments, billMonths, listAmounts } =
      await createMove();
    await billMonths('2027-03', '2027-04');
    await moveChild(firstDate);

    await server.call(admin, 'cancelScheduledMove', { enrolmentId: await getLatestEnrolmentId() });

    expect(await listEnrolments()).toMatchObject([{ groupName: 'Balet', lastDate: null }]);
    expect(await listAmounts()).toEqual([20_000, 20_000]);
  },
);

test('a move that has taken effect cannot be cancelled', async () => {
  const { admin, moveChild, getLatestEnrolmentId } = await createMove();
  await moveChild('2027-03-10');
  server.clock.setWarsawTime('2027-03-10');

  await expect(
    server.call(admin, 'cancelScheduledMove', { enrolmentId: await getLatestEnrolmentId() }),
  ).rejects.toMatchObject({ code: 'enrolment_ended' });
});

test('after an early withdrawal from the old group, the new group bills the month of the move', async () => {
  const { admin, enrolmentId, moveChild, billMonths, listAmounts } = await createMove();
  await moveChild('2027-04-10');

  await server.call(admin, 'withdrawEnrolment', { enrolmentId });
  await billMonths('2027-04');

  expect(await listAmounts()).toEqual([24_000]);
});

test('a make-up survives a move until the child is withdrawn from the new group', async () => {
  const { admin, child, sourceClasses, moveChild, getLatestEnrolmentId } = await createMove();
  const listMakeups = () =>
    server.db.selectFrom('makeups').select('status').where('childId', '=', child.id).execute();
  await server.call(admin, 'reportAbsence', { classId: sourceClasses[1]!.id, childId: child.id });
  server.clock.setWarsawTime('2027-03-10');

  await moveChild('2027-03-10');
  expect(await listMakeups()).toEqual([{ status: 'available' }]);

  await server.call(admin, 'withdrawEnrolment', { enrolmentId: await getLatestEnrolmentId() });
  expect(await listMakeups()).toEqual([{ status: 'cancelled' }]);
});

test('the new group bills a later month in which the child has no class in the old one', async () => {
  const { moveChild, billMonths, listAmounts } = await createMove();
  await billMonths('2027-03', '2027-04');

  await moveChild('2027-04-06');

  expect(await listAmounts()).toEqual([20_000, 24_000]);
});

test('a class added to the old group does not charge the month of the move again', async () => {
  const { school, group, moveChild, billMonths, listAmounts } = await createMove();
  await moveChild('2027-04-06');
  await school.addClass(group.id, '2027-04-02');

  await billMonths('2027-04');

  expect(await listAmounts()).toEqual([24_000]);
});

test("the confirmation of a withdrawal after a move includes the old group's debt", async () => {
  const { admin, moveChild, getLatestEnrolmentId, billMonths } = await createMove();
  await billMonths('2027-03');
  await moveChild('2027-03-03');

  const preview = await server.call(admin, 'previewWithdrawal', {
    enrolmentId: await getLatestEnrolmentId(),
  });

  expect(preview.remainingAmount).toBe(20_000);
});

test('a child who joins the second group after a cancelled move is billed for both', async () => {
  const { admin, child, target, moveChild, getLatestEnrolmentId, billMonths, listAmounts } =
    await createMove();
  await moveChild('2027-03-10');
  await server.call(admin, 'cancelScheduledMove', { enrolmentId: await getLatestEnrolmentId() });
  await server.call(admin, 'placeChild', { childId: child.id, groupId: target.id });

  await billMonths('2027-03');

  expect((await listAmounts()).toSorted()).toEqual([20_000, 24_000]);
});
