import { MINUTE_MS, PAYMENT_PROVIDERS } from '@attendance/contract';
import { describe, expect, test } from 'vitest';
import { createPaymentScenario } from '../../../../test/support/onlinePayments';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

const STATUS_NAMES = {
  payu: { succeeded: 'COMPLETED', failed: 'CANCELED' },
  autopay: { succeeded: 'SUCCESS', failed: 'FAILURE' },
};

describe.each(PAYMENT_PROVIDERS)('%s', (operator) => {
  const { succeeded, failed } = STATUS_NAMES[operator];
  const createScenario = () => createPaymentScenario(server, operator);

  test('a failed payment leaves its charge open', async () => {
    const { school, child, payWithOutcome, listPayments, readBalance } = await createScenario();
    const february = await school.addCharge(child.id, { dueDate: '2027-02-10' });

    await payWithOutcome('fail', [february.id]);

    expect(await listPayments()).toMatchObject([{ status: 'failed' }]);
    expect(await readBalance()).toBe(-40_000);
  });

  test('a retry confirmed three times and then reported as pending pays its own charge once', async () => {
    const { school, child, payWithOutcome, sendNotification, listPayments, listCharges, readBalance } =
      await createScenario();
    const february = await school.addCharge(child.id, { dueDate: '2027-02-10' });
    await payWithOutcome('fail', [february.id]);

    const { order } = await payWithOutcome('succeed', [february.id]);
    await sendNotification(order);
    await sendNotification(order);
    await sendNotification(order, { status: 'PENDING' });

    expect(await readBalance()).toBe(-20_000);
    expect(await listCharges()).toMatchObject([{ status: 'open' }, { id: february.id, status: 'paid' }]);
    expect(await listPayments()).toMatchObject([{ status: 'failed' }, { status: 'succeeded', flag: null }]);
  });

  test('a failure after a success is acknowledged and ignored', async () => {
    const { payWithOutcome, sendNotification, listPayments } = await createScenario();
    const { order } = await payWithOutcome('succeed');

    const response = await sendNotification(order, { status: failed });

    expect(response).toEqual({ status: 200, text: expect.stringMatching(/^OK$|>CONFIRMED</) });
    expect(await listPayments()).toMatchObject([{ status: 'succeeded' }]);
  });

  test('a success after a failure pays the charge', async () => {
    const { payWithOutcome, sendNotification, readBalance } = await createScenario();
    const { order } = await payWithOutcome('fail');

    await sendNotification(order, { status: succeeded });

    expect(await readBalance()).toBe(0);
  });

  test('a second real payment for one charge becomes flagged credit', async () => {
    const { payWithOutcome, sendNotification, listPayments, readBalance } = await createScenario();
    const first = await payWithOutcome('fail');
    await payWithOutcome('succeed');

    await sendNotification(first.order, { status: succeeded });

    expect(await listPayments()).toMatchObject([{ flag: 'duplicate' }, { flag: null }]);
    expect(await readBalance()).toBe(20_000);
  });

  test("a delayed notification keeps the operator's time of payment", async () => {
    const { standIn, startPayment, listPayments } = await createScenario();
    server.clock.setWarsawTime('2027-01-31', '23:55');
    const { order } = await startPayment();
    const paidAt = server.clock.advanceBy(4 * MINUTE_MS);
    server.clock.advanceBy(3 * MINUTE_MS);

    await standIn.submitOutcome(order, 'succeed', paidAt);

    expect(await listPayments()).toMatchObject([{ paidAt }]);
  });

  test('an unknown status is flagged and stays pending', async () => {
    const { startPayment, sendNotification, listPayments } = await createScenario();

    await sendNotification((await startPayment()).order, { status: 'REJECTED' });

    expect(await listPayments()).toMatchObject([{ status: 'pending', flag: 'unknown_status' }]);
  });

  test.each(['signature', 'amount', 'currency', 'merchant'] as const)(
    'a confirmation with a wrong %s is refused and changes nothing',
    async (defect) => {
      const { buildMerchant, startPayment, sendNotification, listPayments } = await createScenario();
      const { order } = await startPayment();
      const overrides = {
        signature: { merchant: buildMerchant('sandbox', { secret: 'wrong-secret' }) },
        amount: { amount: 19_999 },
        currency: { currency: 'EUR' },
        merchant: { merchant: buildMerchant('sandbox', { merchantId: '777' }) },
      }[defect];
      const paymentsBefore = await listPayments();

      const response = await sendNotification(order, { ...overrides, status: succeeded });

      expect(response.text).toMatch(/malformed_request|NOTCONFIRMED/);
      expect(await listPayments()).toEqual(paymentsBefore);
    },
  );

  test("a confirmation signed with another school's keys for the same merchant id changes nothing", async () => {
    const { buildMerchant, saveKeys, startPayment, sendNotification, listPayments } = await createScenario();
    await saveKeys('production');
    const { order } = await startPayment();
    await (await createScenario()).saveKeys('production', { secret: 'other-school' });

    await sendNotification(order, {
      status: succeeded,
      merchant: buildMerchant('production', { secret: 'other-school' }),
    });

    expect(await listPayments()).toMatchObject([{ status: 'pending' }]);
  });

  test.each([
    '',
    'null',
    '{"order":{"extOrderId":"\\u0000"}}',
    'transactions=%3Cbroken',
    'transactions=PGE%2B',
  ])('the body %j is refused as malformed', async (body) => {
    const { standIn, startPayment } = await createScenario();
    const notification = standIn.buildNotification((await startPayment()).order);

    expect(await standIn.sendNotification({ ...notification, body })).toMatchObject({ status: 400 });
  });
});

test('a PayU refund notification is acknowledged and changes nothing', async () => {
  const { guardian, readBalance } = await createPaymentScenario(server, 'payu');
  const { payu } = server.standIns;
  const { redirectUrl } = await server.call(guardian, 'startPayment', {
    operator: 'payu',
    returnTarget: 'web',
  });
  const order = payu.getOrder(redirectUrl!);
  await payu.submitOutcome(order, 'succeed');
  const body = JSON.stringify({
    extOrderId: order.request.extOrderId,
    refund: { amount: '20000', status: 'FINALIZED' },
  });

  expect(await payu.sendNotification(payu.signNotification(order, body))).toMatchObject({ status: 200 });
  expect(await readBalance()).toBe(0);
});

test('a second Autopay transaction on one order is recorded once, as flagged credit', async () => {
  const { payWithOutcome, sendNotification, listPayments, readBalance } = await createPaymentScenario(
    server,
    'autopay',
  );
  const { order } = await payWithOutcome('succeed');

  await Promise.all([1, 2].map(() => sendNotification(order, { reference: 'SECOND' })));

  expect(await listPayments()).toMatchObject([
    { flag: null },
    { flag: 'duplicate', providerReference: 'SECOND' },
  ]);
  expect(await readBalance()).toBe(20_000);
});

test('an ITN with a wrong hash gets an unsigned reply', async () => {
  const { buildMerchant, startPayment, sendNotification } = await createPaymentScenario(server, 'autopay');
  const { order } = await startPayment();

  const response = await sendNotification(order, {
    merchant: buildMerchant('sandbox', { secret: 'wrong-secret' }),
  });

  expect(response).toEqual({ status: 400, text: expect.not.stringMatching(/[0-9a-f]{64}/) });
});
