import { expect, test } from 'vitest';
import { createEnrolmentScenario } from '../../../../test/support/enrolment';
import { startTestServer } from '../../../../test/support/testServer';
import { recordPayments } from '../../features/billing';

const server = await startTestServer();

/** On 7 January, a child whose Thursday classes at 17:00 are billed from December to February. */
async function createBilledEnrolment() {
  const scenario = await createEnrolmentScenario(server);
  const [, todayClass, nextClass] = await scenario.addWeeklyClasses('2026-12-31', '2027-02-11');
  const family = await scenario.addEnrolledFamily();
  await scenario.billMonths('2026-12', '2027-01', '2027-02');
  return {
    ...scenario,
    ...family,
    todayClass: todayClass!,
    nextClass: nextClass!,
    withdrawChild: () =>
      server.call(family.guardian, 'withdrawEnrolment', { enrolmentId: family.enrolmentId }),
  };
}

test("a withdrawal keeps debts and this month's charge and cancels later ones", async () => {
  const { withdrawChild, listUncancelledCharges } = await createBilledEnrolment();

  await withdrawChild();

  expect(await listUncancelledCharges()).toMatchObject([{ month: '2026-12-01' }, { month: '2027-01-01' }]);
});

test.each([
  [5000, { remainingAmount: 35_000, cancelledAmount: 20_000, releasedAmount: 0 }],
  [45_000, { remainingAmount: 0, cancelledAmount: 20_000, releasedAmount: 5000 }],
])('after a payment of %i the confirmation states %o', async (amount, expected) => {
  const { school, guardian, enrolmentId } = await createBilledEnrolment();
  await school.runInScope((scope) =>
    recordPayments(scope, [{ guardianId: guardian.guardianId, amount, method: 'cash', paidAt: scope.now }]),
  );

  expect(await server.call(guardian, 'previewWithdrawal', { enrolmentId })).toEqual(expected);
});

test.each([
  ['16:59', 0],
  ['17:00', 1],
])("a withdrawal at %s leaves %i children on today's roster", async (time, childCount) => {
  const { todayClass, withdrawChild, listRosterIds } = await createBilledEnrolment();
  server.clock.setWarsawTime('2027-01-07', time);

  await withdrawChild();

  expect(await listRosterIds(todayClass.id)).toHaveLength(childCount);
});

test('a withdrawal cancels unused make-ups and upcoming absence reports', async () => {
  const { guardian, child, nextClass, withdrawChild } = await createBilledEnrolment();
  await server.call(guardian, 'reportAbsence', { classId: nextClass.id, childId: child.id });

  await withdrawChild();

  expect(
    await server.db.selectFrom('makeups').select('status').where('childId', '=', child.id).execute(),
  ).toEqual([{ status: 'cancelled' }]);
  expect(
    await server.db.selectFrom('attendance').select('status').where('childId', '=', child.id).execute(),
  ).toEqual([]);
});

test('a child who enrols again is charged for the cancelled months, and for this month once', async () => {
  const { admin, group, child, withdrawChild, listUncancelledCharges } = await createBilledEnrolment();
  server.clock.setWarsawTime('2027-01-07', '17:30');
  await withdrawChild();

  await server.call(admin, 'placeChild', { childId: child.id, groupId: group.id });

  expect(await listUncancelledCharges()).toMatchObject([
    { month: '2026-12-01' },
    { month: '2027-01-01' },
    { month: '2027-02-01' },
  ]);
});

test('withdrawing twice at once gives one offer', async () => {
  const { admin, addEnrolledFamily, applyAsVisitor, describeWaitingList } = await createEnrolmentScenario(
    server,
    { capacity: 1 },
  );
  const { guardian, enrolmentId } = await addEnrolledFamily();
  await applyAsVisitor('Basia');
  await applyAsVisitor('Celina');

  await Promise.all(
    [guardian, admin].map((caller) => server.call(caller, 'withdrawEnrolment', { enrolmentId })),
  );

  expect(await describeWaitingList()).toEqual(['1 Basia (offer)', '2 Celina']);
});

test('a second guardian cannot withdraw the child', async () => {
  const { addEnrolledFamily, addSecondGuardian } = await createEnrolmentScenario(server);
  const { child, enrolmentId } = await addEnrolledFamily();

  await expect(
    server.call(await addSecondGuardian(child.id), 'withdrawEnrolment', { enrolmentId }),
  ).rejects.toMatchObject({ code: 'primary_guardian_required' });
});

test.each(['guardian', 'admin'] as const)('the %s can withdraw a child after the trial', async (role) => {
  const { school, admin, addEnrolledFamily } = await createEnrolmentScenario(server);
  const { guardian, child, enrolmentId } = await addEnrolledFamily();
  await server.db.updateTable('schools').set({ plan: 'trial' }).where('id', '=', school.id).execute();
  server.clock.setWarsawTime('2027-02-06');

  await server.call({ guardian, admin }[role], 'withdrawEnrolment', { enrolmentId });

  expect(await server.call(guardian, 'getChildEnrolments', { childId: child.id })).toMatchObject({
    enrolments: [],
  });
});
