import { expect, test } from 'vitest';
import { createBillingScenario } from '../../../../../test/support/billingScenario';
import { startTestServer } from '../../../../../test/support/testServer';
import { recordOpeningBalances } from './recordPayments';

const server = await startTestServer();

test('a partial payment leaves the charge open for its remainder', async () => {
  const scenario = await createBillingScenario(server);
  await scenario.issueCharge(20_000);

  await scenario.recordPayment(12_000);

  expect(await scenario.listCharges()).toMatchObject([{ status: 'open', paidAmount: 12_000 }]);
  expect(await scenario.getBalance()).toMatchObject({ balance: -8000, dueAmount: 8000 });
});

test('an online payment asks only for the unpaid remainder', async () => {
  const scenario = await createBillingScenario(server);
  await scenario.issueCharge(20_000);
  await scenario.recordPayment(12_000);

  await scenario.startOnlinePayment();

  expect(await scenario.getBalance()).toMatchObject({ balance: -8000, pendingAmount: 8000 });
});

async function overpayTwoMonths() {
  const scenario = await createBillingScenario(server);
  await scenario.issueCharge(20_000, '2027-01-10');
  await scenario.issueCharge(20_000, '2027-02-10');
  await scenario.recordPayment(45_000, { method: 'transfer' });
  return scenario;
}

test('a surplus becomes credit', async () => {
  const scenario = await overpayTwoMonths();

  expect(await scenario.listCharges()).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
  expect(await scenario.getBalance()).toMatchObject({ balance: 5000, dueAmount: 0 });
});

test('credit covers a later charge as it is issued', async () => {
  const scenario = await overpayTwoMonths();

  await scenario.issueCharge(20_000, '2027-03-10');

  expect((await scenario.listCharges())[2]).toMatchObject({ status: 'open', paidAmount: 5000 });
  expect(await scenario.getBalance()).toMatchObject({ balance: -15_000, dueAmount: 15_000 });
});

test('a payment covers the charges it names, then the oldest due', async () => {
  const scenario = await createBillingScenario(server);
  const marchId = await scenario.issueCharge(20_000, '2027-03-10');
  await scenario.issueCharge(20_000, '2027-02-10');
  await scenario.issueCharge(20_000, '2027-01-10');

  await scenario.recordPayment(25_000, { chargeIds: [marchId] });

  expect((await scenario.listCharges()).map(({ paidAmount }) => paidAmount)).toEqual([5000, 0, 20_000]);
});

test("a payment cannot name another family's charge", async () => {
  const scenario = await createBillingScenario(server);
  const chargeId = await scenario.issueCharge(20_000);
  const stranger = await scenario.school.addGuardianRecord();

  await expect(
    scenario.recordPayment(20_000, { guardianId: stranger.id, chargeIds: [chargeId] }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('a payment of a merged guardian goes to the record that replaced them', async () => {
  const { school, guardian, recordPayment, getBalance } = await createBillingScenario(server);
  const mergedGuardian = await school.addGuardianRecord({
    mergedIntoId: guardian.guardianId,
    archivedAt: school.now,
  });

  await recordPayment(5000, { guardianId: mergedGuardian.id });

  expect(await getBalance()).toMatchObject({ balance: 5000 });
});

test('a payment cannot be dated in the future', async () => {
  const scenario = await createBillingScenario(server);

  await expect(scenario.recordPayment(100, { date: '2027-01-08' })).rejects.toMatchObject({
    field: 'date',
    issue: { code: 'futureDate' },
  });
});

test('simultaneous charges and payments leave no credit beside an open charge', async () => {
  const scenario = await createBillingScenario(server);

  await Promise.all(
    Array.from({ length: 10 }).flatMap(() => [scenario.issueCharge(3000), scenario.recordPayment(2000)]),
  );

  expect(await scenario.getBalance()).toMatchObject({ balance: -10_000, dueAmount: 10_000 });
});

test('a second online payment for the same charge becomes flagged credit', async () => {
  const scenario = await createBillingScenario(server);
  await scenario.issueCharge(20_000);
  const paymentIds = [await scenario.startOnlinePayment(), await scenario.startOnlinePayment()];

  await Promise.all(paymentIds.map((paymentId) => scenario.settlePayment(paymentId, 'succeeded')));

  expect(await scenario.getBalance()).toMatchObject({ balance: 20_000 });
  expect((await server.call(scenario.admin, 'listFlaggedPayments')).items).toMatchObject([
    { flag: 'duplicate' },
  ]);
});

test.each([-15_000, 15_000])('an opening balance of %i sets the balance without revenue', async (balance) => {
  const { school, guardian, child, getBalance, getRevenue } = await createBillingScenario(server);

  await school.runInScope((scope) =>
    recordOpeningBalances(scope, [{ guardianId: guardian.guardianId, childId: child.id, balance }]),
  );

  expect(await getBalance()).toMatchObject({ balance });
  expect(await getRevenue('2027-01')).toBe(0);
});
