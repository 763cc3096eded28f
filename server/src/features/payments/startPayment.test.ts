import { HEADERS, PAYMENT_PROVIDERS } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import { createPaymentScenario } from '../../../../test/support/onlinePayments';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer({ OPERATOR_TIMEOUT_MS: '3000' });

afterEach(() => {
  server.standIns.payu.fault = null;
  server.standIns.autopay.fault = null;
});

describe.each(PAYMENT_PROVIDERS)('%s', (operator) => {
  const input = { operator, returnTarget: 'web' } as const;
  const createScenario = () => createPaymentScenario(server, operator);

  test('paying everything orders the unpaid remainders of all open charges', async () => {
    const { school, child, startPayment } = await createScenario();
    await school.addCharge(child.id, { amount: 13_487, paidAmount: 12_000 });

    const { order } = await startPayment();

    expect(order.amount).toBe(21_487);
  });

  test("the operator is not told the child's name", async () => {
    const { order } = await (await createScenario()).startPayment();

    expect(JSON.stringify(order)).not.toContain('Zosia');
  });

  test('a long school name with any characters is accepted by the operator', async () => {
    const { school, startPayment } = await createScenario();
    const name = 'Żółć | „Iskra” 💃 1/2 <&>'.repeat(4).slice(0, 100);
    await school.runInScope(({ db }) => db.updateTable('schools').set({ name }).execute());

    expect((await startPayment()).order.description).toContain('Iskra');
  });

  test.each(['outage', 'timeout', 'malformedResponse', 'emptyResponse'] as const)(
    'the fault %s reports an unavailable operator and records nothing',
    async (fault) => {
      const { guardian, standIn, listPayments, readBalance } = await createScenario();
      standIn.fault = fault;

      await expect(server.call(guardian, 'startPayment', input)).rejects.toMatchObject({
        code: 'operator_unavailable',
      });

      expect(await listPayments()).toEqual([]);
      expect(await readBalance()).toBe(-20_000);
    },
  );

  test('no database connection is held while the operator is called', async () => {
    const { standIn, startPayment } = await createScenario();
    const { pool } = server.services;
    const busyConnectionCounts = new Set<number>();
    standIn.onApiRequest = () => busyConnectionCounts.add(pool.totalCount - pool.idleCount);

    await startPayment();

    expect([...busyConnectionCounts]).toEqual([0]);
  });

  test('concurrent repeats of one request give one payment and one link', async () => {
    const { guardian, listPayments } = await createScenario();
    const options = { headers: { [HEADERS.idempotencyKey]: randomUUID() } };

    const results = await Promise.all(
      [1, 2, 3].map(() => server.call(guardian, 'startPayment', input, options)),
    );

    expect(new Set(results.map(({ redirectUrl }) => redirectUrl)).size).toBe(1);
    expect(await listPayments()).toMatchObject([{ status: 'pending' }]);
  });

  test('the payment link is not stored in plain text', async () => {
    const { guardian } = await createScenario();

    const { redirectUrl } = await server.call(guardian, 'startPayment', input, {
      headers: { [HEADERS.idempotencyKey]: randomUUID() },
    });

    for (const table of ['idempotencyKeys', 'paymentOrders'] as const) {
      expect(JSON.stringify(await server.db.selectFrom(table).selectAll().execute())).not.toContain(
        redirectUrl,
      );
    }
  });

  test('paying again cancels the abandoned attempt, so it cannot be paid too', async () => {
    const { standIn, startPayment, listPayments } = await createScenario();
    const abandoned = await startPayment();

    await startPayment();
    await standIn.submitOutcome(abandoned.order, 'succeed');

    expect(await listPayments()).toMatchObject([{ status: 'failed' }, { status: 'pending' }]);
  });

  test('paying again finds an unnotified success instead of charging twice', async () => {
    const { guardian, payWithOutcome, listPayments } = await createScenario();
    const { paymentId } = await payWithOutcome('succeedWithoutNotification');

    expect(await server.call(guardian, 'startPayment', input)).toEqual({ paymentId, redirectUrl: null });
    expect(await listPayments()).toMatchObject([{ status: 'succeeded' }]);
  });

  test('an attempt for other charges stays open', async () => {
    const { school, child, charge, startPayment, listPayments } = await createScenario();
    await startPayment([charge.id]);

    await startPayment([(await school.addCharge(child.id)).id]);

    expect(await listPayments()).toMatchObject([{ status: 'pending' }, { status: 'pending' }]);
  });

  test('a browser returns to the status screen', async () => {
    const { standIn, startPayment } = await createScenario();
    const { paymentId, order } = await startPayment();

    const response = await fetch(standIn.buildReturnUrl(order), { redirect: 'manual' });

    expect(response.headers.get('location')).toBe(`${server.url}/payment-status/${paymentId}`);
  });

  test("a phone is handed over to the app's scheme", async () => {
    const { guardian, standIn } = await createScenario();
    const { paymentId, redirectUrl } = await server.call(guardian, 'startPayment', {
      operator,
      returnTarget: 'app',
    });

    const response = await fetch(standIn.buildReturnUrl(standIn.getOrder(redirectUrl!)));

    expect(await response.text()).toContain(`url=classattendance://payment-status/${paymentId}`);
  });

  test('a return without a confirmation leaves the payment pending', async () => {
    const { standIn, payWithOutcome, listPayments } = await createScenario();
    const { order } = await payWithOutcome('succeedWithoutNotification');

    await fetch(standIn.buildReturnUrl(order), { redirect: 'manual' });

    expect(await listPayments()).toMatchObject([{ status: 'pending' }]);
  });
});

test('a paid charge cannot be paid again', async () => {
  const { charge, payWithOutcome, startPayment } = await createPaymentScenario(server, 'payu');
  await payWithOutcome('succeed');

  await expect(startPayment([charge.id])).rejects.toMatchObject({ code: 'nothing_to_pay' });
});

test('an amount above 100,000 PLN is refused', async () => {
  const { school, child, startPayment } = await createPaymentScenario(server, 'payu');
  await school.addCharge(child.id, { amount: 9_980_001 });

  await expect(startPayment()).rejects.toMatchObject({ code: 'online_payment_too_large' });
});

test('the second operator works while the one with the open attempt is down', async () => {
  const { guardian, standIn, startPayment } = await createPaymentScenario(server, 'payu');
  await startPayment();
  standIn.fault = 'timeout';

  const { redirectUrl } = await server.call(guardian, 'startPayment', {
    operator: 'autopay',
    returnTarget: 'web',
  });

  expect(server.standIns.autopay.getOrder(redirectUrl!).amount).toBe(20_000);
});

test('a revoked PayU token is replaced once and then reused', async () => {
  const { startPayment } = await createPaymentScenario(server, 'payu');
  await startPayment();
  server.standIns.payu.merchantsByToken.clear();

  await startPayment();

  expect(server.standIns.payu.merchantsByToken.size).toBe(1);
});

test("PayU's error=501 is shown to the payer without failing the payment", async () => {
  const { guardian, standIn, startPayment } = await createPaymentScenario(server, 'payu');
  const { paymentId, order } = await startPayment();

  await fetch(`${standIn.buildReturnUrl(order)}&error=501`, { redirect: 'manual' });

  expect(await server.call(guardian, 'getOnlinePayment', { paymentId })).toMatchObject({
    status: 'pending',
    hasReturnError: true,
  });
});

test('an Autopay return with a wrong hash does not lead to the payment', async () => {
  const { standIn, startPayment } = await createPaymentScenario(server, 'autopay');
  const { order } = await startPayment();

  const response = await fetch(`${standIn.buildReturnUrl(order)}0`, { redirect: 'manual' });

  expect(response.headers.get('location')).toBe(server.url);
});
