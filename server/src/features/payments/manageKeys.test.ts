import { MINUTE_MS, PAYMENT_PROVIDERS } from '@attendance/contract';
import { describe, expect, test } from 'vitest';
import { createPaymentScenario } from '../../../../test/support/onlinePayments';
import { startTestServer } from '../../../../test/support/testServer';
import { operatorVariables, toOperatorSettings } from '../../core/settings/operatorSettings';
import { voidPayments } from '../billing';
import { listActiveAccounts } from './accounts';
import { recheckPaymentsSweep } from './recheckSweep';

const server = await startTestServer();

describe.each(PAYMENT_PROVIDERS)('%s', (operator) => {
  const createScenario = () => createPaymentScenario(server, operator);

  test('saved keys appear neither in the database nor in the settings', async () => {
    const { school, saveKeys } = await createScenario();

    await saveKeys('production', { merchantId: '123456', secret: 'very-private-key' });

    const settings = await server.call(school.admin, 'getOperatorSettings');
    const rows = await server.db.selectFrom('operatorAccounts').selectAll().execute();
    expect(settings.operators).toContainEqual(expect.objectContaining({ operator, merchantId: '123456' }));
    expect(JSON.stringify([settings, rows])).not.toContain('very-private-key');
  });

  test('production keys create real payments at the production address', async () => {
    const { saveKeys, payWithOutcome, listPayments } = await createScenario();
    await saveKeys('production');

    const { order } = await payWithOutcome('succeed');

    expect(order.environment).toBe('production');
    expect(await listPayments()).toMatchObject([{ status: 'succeeded', isSandbox: false }]);
  });

  test('switching to production voids sandbox payments and reopens their charges', async () => {
    const { saveKeys, payWithOutcome, listPayments, readBalance } = await createScenario();
    await payWithOutcome('succeed');

    await saveKeys('production');

    expect(await listPayments()).toMatchObject([{ status: 'voided', isSandbox: true }]);
    expect(await readBalance()).toBe(-20_000);
  });

  test('a sandbox confirmation that arrives after the switch pays nothing', async () => {
    const { standIn, saveKeys, startPayment, listPayments, readBalance } = await createScenario();
    const { order } = await startPayment();
    await saveKeys('production');

    await standIn.submitOutcome(order, 'succeed');

    expect(await listPayments()).toMatchObject([{ status: 'voided' }]);
    expect(await readBalance()).toBe(-20_000);
  });

  test('a sandbox confirmation racing the switch pays nothing', async () => {
    const { standIn, saveKeys, startPayment, readBalance } = await createScenario();
    const { order } = await startPayment();

    await Promise.all([standIn.submitOutcome(order, 'succeed'), saveKeys('production')]);

    expect(await readBalance()).toBe(-20_000);
  });

  test("a payment in flight counts after the keys are replaced by another merchant's", async () => {
    const { standIn, saveKeys, startPayment, readBalance } = await createScenario();
    await saveKeys('production');
    const { order } = await startPayment();
    await saveKeys('production', { merchantId: '555', secret: 'new-secret' });

    await standIn.submitOutcome(order, 'succeed');

    expect(await readBalance()).toBe(0);
  });

  test('a payment in flight counts when it is signed with the rotated key', async () => {
    const { buildMerchant, saveKeys, payWithOutcome, sendNotification, readBalance } = await createScenario();
    await saveKeys('production');
    const { order } = await payWithOutcome('succeedWithoutNotification');
    await saveKeys('production', { secret: 'rotated-secret' });

    await sendNotification(order, { merchant: buildMerchant('production', { secret: 'rotated-secret' }) });

    expect(await readBalance()).toBe(0);
  });

  test('a payment in flight is re-checked with its own keys after mistyped ones are saved', async () => {
    const { saveKeys, payWithOutcome, readBalance } = await createScenario();
    await saveKeys('production');
    await payWithOutcome('succeedWithoutNotification');
    server.clock.advanceBy(10 * MINUTE_MS);
    await saveKeys('production', { secret: 'mistyped-secret' });

    await recheckPaymentsSweep.run(server.services);

    expect(await readBalance()).toBe(0);
  });

  test('a payment in flight counts after the keys are removed', async () => {
    const { school, standIn, saveKeys, startPayment, readBalance } = await createScenario();
    await saveKeys('production');
    const { order } = await startPayment();
    await server.call(school.admin, 'removeOperatorKeys', { operator });

    await standIn.submitOutcome(order, 'succeed');

    expect(await readBalance()).toBe(0);
  });

  test('a replaced key cannot confirm an order created afterwards', async () => {
    const { buildMerchant, saveKeys, payWithOutcome, sendNotification, readBalance } = await createScenario();
    await saveKeys('production', { secret: 'leaked-secret' });
    server.clock.advanceBy(MINUTE_MS);
    await saveKeys('production');
    const { order } = await payWithOutcome('succeedWithoutNotification');

    await sendNotification(order, { merchant: buildMerchant('production', { secret: 'leaked-secret' }) });

    expect(await readBalance()).toBe(-20_000);
  });

  test('the connection check passes valid keys without recording a payment', async () => {
    const { school, saveKeys, listPayments } = await createScenario();
    await saveKeys('sandbox');

    await server.call(school.admin, 'checkOperatorKeys', { operator });

    expect(await listPayments()).toEqual([]);
  });

  test('the connection check reports wrong keys', async () => {
    const { school, saveKeys } = await createScenario();
    await saveKeys('sandbox', { secret: 'mistyped-secret' });

    await expect(server.call(school.admin, 'checkOperatorKeys', { operator })).rejects.toMatchObject({
      code: 'operator_keys_rejected',
    });
  });
});

test("a guardian's refused order is shown in the settings", async () => {
  const { school, saveKeys, startPayment } = await createPaymentScenario(server, 'payu');
  await saveKeys('production', { secret: 'mistyped-secret' });

  await expect(startPayment()).rejects.toMatchObject({ code: 'operator_unavailable' });

  expect(await server.call(school.admin, 'getOperatorSettings')).toMatchObject({
    operators: [{ isLastOrderRefused: true }, { isLastOrderRefused: false }],
  });
});

test('a new school offers both operators through the shared sandbox', async () => {
  const { guardian } = await createPaymentScenario(server, 'payu');

  expect(await server.call(guardian, 'listAvailableOperators')).toEqual([
    { operator: 'payu', isSandbox: true },
    { operator: 'autopay', isSandbox: true },
  ]);
});

test("production keys for one operator end the other one's sandbox", async () => {
  const { school, guardian, buildMerchant, saveKeys } = await createPaymentScenario(server, 'payu');
  await server.call(school.admin, 'saveAutopayKeys', { ...buildMerchant('sandbox'), isSandbox: true });

  await saveKeys('production');

  expect(await server.call(guardian, 'listAvailableOperators')).toEqual([
    { operator: 'payu', isSandbox: false },
  ]);
});

test('removing production keys does not bring the shared sandbox back', async () => {
  const { school, saveKeys, startPayment } = await createPaymentScenario(server, 'payu');
  await saveKeys('production');

  await server.call(school.admin, 'removeOperatorKeys', { operator: 'payu' });

  await expect(startPayment()).rejects.toMatchObject({ code: 'operator_not_configured' });
});

test('sandbox keys are refused after the switch to production', async () => {
  const { saveKeys } = await createPaymentScenario(server, 'payu');
  await saveKeys('production');

  await expect(saveKeys('sandbox')).rejects.toMatchObject({ code: 'sandbox_disabled' });
});

test('money that arrives for an attempt voided by the office is still recorded', async () => {
  const { school, standIn, saveKeys, startPayment, listPayments } = await createPaymentScenario(
    server,
    'payu',
  );
  await saveKeys('production');
  const { paymentId, order } = await startPayment();
  await school.runInScope((scope) => voidPayments(scope, [paymentId], 'Abandoned'));

  await standIn.submitOutcome(order, 'succeed');

  expect(await listPayments()).toMatchObject([{ status: 'voided' }, { status: 'succeeded' }]);
});

test('a repeated confirmation does not revive a payment voided after it succeeded', async () => {
  const { school, payWithOutcome, sendNotification, listPayments } = await createPaymentScenario(
    server,
    'payu',
  );
  const { paymentId, order } = await payWithOutcome('succeed');
  await school.runInScope((scope) => voidPayments(scope, [paymentId], 'Chargeback'));

  await sendNotification(order);

  expect(await listPayments()).toMatchObject([{ status: 'voided' }]);
});

test('keys saved under another SECRET_KEY count as missing', async () => {
  const { school, saveKeys } = await createPaymentScenario(server, 'payu');
  await saveKeys('production');

  const accounts = await school.runInScope((scope) =>
    listActiveAccounts({ ...scope, settings: { ...scope.settings, secretKey: 'another-secret-key' } }),
  );

  expect(accounts).toEqual([]);
});

test('a server has no shared sandbox keys by default', () => {
  expect(toOperatorSettings(operatorVariables.validateSync({}))).toMatchObject({
    payu: { sharedSandboxKeys: null },
    autopay: { sharedSandboxKeys: null },
  });
});

test('incomplete shared sandbox keys are refused', () => {
  expect(() => operatorVariables.validateSync({ AUTOPAY_SANDBOX_SERVICE_ID: '1' })).toThrow(
    'AUTOPAY_SANDBOX_SHARED_KEY is required when AUTOPAY_SANDBOX_SERVICE_ID is set',
  );
});
