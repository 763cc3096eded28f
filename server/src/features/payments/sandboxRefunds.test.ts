import { expect, test } from 'vitest';
import { createPaymentScenario } from '../../../../test/support/onlinePayments';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

/** A guardian with 20000 of credit from a sandbox payment. */
async function createSandboxCredit() {
  const scenario = await createPaymentScenario(server, 'payu');
  const { school, guardian, charge } = scenario;
  await scenario.payWithOutcome('succeed');
  await server.call(school.admin, 'cancelCharge', { chargeId: charge.id, appliesToGroup: false });
  const entry = { guardianId: guardian.guardianId, method: 'cash', date: school.today } as const;
  return {
    ...scenario,
    recordCashPayment: (amount: number) =>
      server.call(school.admin, 'recordPayment', { ...entry, amount, chargeIds: [] }),
    recordRefund: (amount: number) => server.call(school.admin, 'recordRefund', { ...entry, amount }),
  };
}

test('switching to production voids a refund of sandbox credit', async () => {
  const { recordRefund, saveKeys, listPayments } = await createSandboxCredit();
  await recordRefund(20_000);

  await saveKeys('production');

  expect(await listPayments()).toMatchObject([
    { amount: 20_000, isSandbox: true, status: 'voided' },
    { amount: -20_000, isSandbox: true, status: 'voided' },
  ]);
});

test('switching to production keeps the part of a refund that real credit covered', async () => {
  const { recordCashPayment, recordRefund, saveKeys, listPayments } = await createSandboxCredit();
  await recordCashPayment(5000);
  await recordRefund(25_000);

  await saveKeys('production');

  const succeededPayments = (await listPayments()).filter(({ status }) => status === 'succeeded');
  expect(succeededPayments.map(({ amount }) => amount)).toEqual([5000, -5000]);
});
