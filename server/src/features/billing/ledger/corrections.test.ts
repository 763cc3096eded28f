import { expect, test } from 'vitest';
import { createBillingScenario } from '../../../../../test/support/billingScenario';
import { startTestServer } from '../../../../../test/support/testServer';
import { flagPendingPayments } from './onlinePayments';

const server = await startTestServer();

async function cancelPaidCharge() {
  const scenario = await createBillingScenario(server);
  const chargeId = await scenario.issueCharge(20_000, '2027-03-10');
  server.clock.setWarsawTime('2027-03-05');
  const paymentId = await scenario.recordPayment(20_000);
  server.clock.setWarsawTime('2027-03-20');
  await scenario.cancelCharge(chargeId);
  return { ...scenario, chargeId, paymentId };
}

test('cancelling a paid charge releases credit', async () => {
  const scenario = await cancelPaidCharge();

  expect(await scenario.getBalance()).toMatchObject({ balance: 20_000 });
  expect(await scenario.listCharges()).toMatchObject([{ status: 'cancelled', paidAmount: 0 }]);
});

test('cancelling a charge twice is audited once', async () => {
  const { school, chargeId, cancelCharge } = await cancelPaidCharge();

  await cancelCharge(chargeId);

  const events = await school.runInScope(({ db }) =>
    db.selectFrom('auditEvents').select('action').orderBy('id').execute(),
  );
  expect(events.map(({ action }) => action)).toEqual([
    'charge_created',
    'payment_recorded',
    'charge_cancelled',
  ]);
});

test('a refund spends the credit and reduces the revenue of its own month', async () => {
  const scenario = await cancelPaidCharge();

  server.clock.setWarsawTime('2027-04-02');
  await scenario.recordRefund(20_000);

  expect(await scenario.getBalance()).toMatchObject({ balance: 0 });
  expect([await scenario.getRevenue('2027-03'), await scenario.getRevenue('2027-04')]).toEqual([
    20_000, -20_000,
  ]);
});

test('a refund cannot exceed the credit', async () => {
  const scenario = await cancelPaidCharge();

  await expect(scenario.recordRefund(20_001)).rejects.toMatchObject({ code: 'refund_exceeds_credit' });

  expect(await scenario.getBalance()).toMatchObject({ balance: 20_000 });
});

test('of two simultaneous refunds of the same credit, one succeeds', async () => {
  const scenario = await cancelPaidCharge();

  const results = await Promise.allSettled([scenario.recordRefund(20_000), scenario.recordRefund(20_000)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a refunded payment cannot be voided', async () => {
  const scenario = await cancelPaidCharge();
  await scenario.recordRefund(5000);

  await expect(scenario.voidPayment(scenario.paymentId)).rejects.toMatchObject({
    code: 'payment_already_refunded',
  });
});

test('voiding a refund returns its amount as credit, which covers open charges', async () => {
  const scenario = await cancelPaidCharge();
  const refundId = await scenario.recordRefund(20_000);
  await scenario.issueCharge(15_000, '2027-04-10');

  await scenario.voidPayment(refundId);

  expect(await scenario.getBalance()).toMatchObject({ balance: 5000, dueAmount: 0 });
});

test('a payment mistyped after an earlier refund can be voided', async () => {
  const scenario = await cancelPaidCharge();
  await scenario.recordRefund(20_000);
  await scenario.issueCharge(15_000, '2027-04-10');
  const paymentId = await scenario.recordPayment(15_000);

  await scenario.voidPayment(paymentId);

  expect(await scenario.getBalance()).toMatchObject({ balance: -15_000, dueAmount: 15_000 });
});

test('a voided payment keeps its reason and stops counting as revenue', async () => {
  const scenario = await createBillingScenario(server);
  const paymentId = await scenario.recordPayment(200_000);

  await scenario.voidPayment(paymentId);

  expect(await scenario.getRevenue('2027-01')).toBe(0);
  expect(await server.call(scenario.admin, 'getPaymentDetails', { paymentId })).toMatchObject({
    voidReason: 'Pomyłka',
  });
});

test('a pending online payment can be voided', async () => {
  const scenario = await createBillingScenario(server);
  await scenario.issueCharge(20_000);

  await scenario.voidPayment(await scenario.startOnlinePayment());

  expect(await scenario.getBalance()).toMatchObject({ dueAmount: 20_000, pendingAmount: 0 });
});

test('a confirmed online payment cannot be voided', async () => {
  const scenario = await createBillingScenario(server);
  await scenario.issueCharge(20_000);
  const paymentId = await scenario.startOnlinePayment();
  await scenario.settlePayment(paymentId, 'succeeded');

  await expect(scenario.voidPayment(paymentId)).rejects.toMatchObject({
    code: 'online_payment_not_voidable',
  });
});

test('a resolved flag is not raised again', async () => {
  const { school, admin, issueCharge, startOnlinePayment } = await createBillingScenario(server);
  await issueCharge(20_000);
  const paymentId = await startOnlinePayment();
  const raiseFlag = () =>
    school.runInScope((scope) => flagPendingPayments(scope, [paymentId], 'long_pending'));
  await raiseFlag();

  await server.call(admin, 'resolvePaymentFlag', { paymentId });
  await raiseFlag();

  expect(await server.call(admin, 'getBillingAlerts')).toMatchObject({ flaggedCount: 0 });
});
