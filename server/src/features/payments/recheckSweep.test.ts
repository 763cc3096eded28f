import { DAY_MS, HOUR_MS, MINUTE_MS, PAYMENT_PROVIDERS } from '@attendance/contract';
import { afterEach, describe, expect, test } from 'vitest';
import { createPaymentScenario } from '../../../../test/support/onlinePayments';
import { startTestServer } from '../../../../test/support/testServer';
import { recheckPaymentsSweep } from './recheckSweep';

const server = await startTestServer();

afterEach(async () => {
  server.standIns.payu.fault = null;
  server.standIns.autopay.fault = null;
  server.standIns.payu.isAutomaticCaptureEnabled = true;
  await server.db.updateTable('paymentOrders').set({ nextCheckAt: null }).execute();
});

function runSweepAfter(durationMs: number) {
  server.clock.advanceBy(durationMs);
  return recheckPaymentsSweep.run(server.services);
}

async function readNextCheckTime(paymentId: string) {
  const query = server.db
    .selectFrom('paymentOrders')
    .select('nextCheckAt')
    .where('paymentId', '=', paymentId);
  return (await query.executeTakeFirstOrThrow()).nextCheckAt;
}

describe.each(PAYMENT_PROVIDERS)('%s', (operator) => {
  const createScenario = () => createPaymentScenario(server, operator);

  test('a payment without a notification is settled after 10 minutes and not before', async () => {
    const { payWithOutcome, readBalance } = await createScenario();
    await payWithOutcome('succeedWithoutNotification');

    await runSweepAfter(10 * MINUTE_MS - 1);
    expect(await readBalance()).toBe(-20_000);

    await runSweepAfter(1);
    expect(await readBalance()).toBe(0);
  });

  test('a payment found after midnight counts in the month in which it was made', async () => {
    const { payWithOutcome, listPayments } = await createScenario();
    const paidAt = server.clock.setWarsawTime('2027-01-31', '23:55');
    await payWithOutcome('succeedWithoutNotification');

    await runSweepAfter(10 * MINUTE_MS);

    expect(await listPayments()).toMatchObject([{ paidAt }]);
  });

  test('notifications racing the re-check count once', async () => {
    const { payWithOutcome, sendNotification, listPayments, readBalance } = await createScenario();
    const { order } = await payWithOutcome('succeedWithoutNotification');

    await Promise.all([
      runSweepAfter(10 * MINUTE_MS),
      sendNotification(order),
      sendNotification(order),
      runSweepAfter(0),
    ]);

    expect(await listPayments()).toMatchObject([{ status: 'succeeded', flag: null }]);
    expect(await readBalance()).toBe(0);
  });

  test('a check that meets an outage is repeated later', async () => {
    const { standIn, payWithOutcome, listPayments } = await createScenario();
    await payWithOutcome('succeedWithoutNotification');
    standIn.fault = 'outage';
    await runSweepAfter(10 * MINUTE_MS);
    expect(await listPayments()).toMatchObject([{ status: 'pending' }]);

    standIn.fault = null;
    await runSweepAfter(10 * MINUTE_MS);

    expect(await listPayments()).toMatchObject([{ status: 'succeeded' }]);
  });

  test('an empty reply does not fail an expired order', async () => {
    const { standIn, startPayment, listPayments } = await createScenario();
    await startPayment();
    standIn.fault = 'emptyResponse';

    await runSweepAfter(13 * HOUR_MS);

    expect(await listPayments()).toMatchObject([{ status: 'pending' }]);
  });

  test('a payment is flagged once it has been pending for a day', async () => {
    const { payWithOutcome, listPayments } = await createScenario();
    await payWithOutcome('neverConfirm');

    await runSweepAfter(DAY_MS - 1);
    expect(await listPayments()).toMatchObject([{ flag: null }]);

    await runSweepAfter(1);
    expect(await listPayments()).toMatchObject([{ status: 'pending', flag: 'long_pending' }]);
  });
});

test('the interval between checks grows to 12 hours', async () => {
  const { paymentId } = await (await createPaymentScenario(server, 'payu')).payWithOutcome('neverConfirm');
  const intervalsInMinutes = [];

  while (intervalsInMinutes.length < 11) {
    const intervalMs = (await readNextCheckTime(paymentId))!.getTime() - server.clock.now().getTime();
    intervalsInMinutes.push(intervalMs / MINUTE_MS);
    await runSweepAfter(intervalMs);
  }

  // The ninth check is brought forward to the age of one day.
  expect(intervalsInMinutes).toEqual([10, 10, 20, 40, 80, 160, 320, 640, 160, 720, 720]);
});

test('a failed payment is no longer checked after a day', async () => {
  const { paymentId } = await (await createPaymentScenario(server, 'payu')).payWithOutcome('fail');

  await runSweepAfter(DAY_MS);

  expect(await readNextCheckTime(paymentId)).toBeNull();
});

test('an authorised PayU order is captured by the check', async () => {
  const { payWithOutcome, readBalance } = await createPaymentScenario(server, 'payu');
  server.standIns.payu.isAutomaticCaptureEnabled = false;
  await payWithOutcome('succeed');
  expect(await readBalance()).toBe(-20_000);

  await runSweepAfter(10 * MINUTE_MS);

  expect(await readBalance()).toBe(0);
});

test('an Autopay order without transactions fails only once it has expired', async () => {
  const { standIn, startPayment, listPayments } = await createPaymentScenario(server, 'autopay');
  standIn.orders.delete((await startPayment()).order.reference);

  await runSweepAfter(HOUR_MS);
  expect(await listPayments()).toMatchObject([{ status: 'pending' }]);

  await runSweepAfter(11 * HOUR_MS);
  expect(await listPayments()).toMatchObject([{ status: 'failed' }]);
});
