import { createHash, randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { AutopayStandIn } from './AutopayStandIn';
import { AUTOPAY_MERCHANTS, PAYU_MERCHANTS } from './operatorKeys';
import { PayuStandIn } from './PayuStandIn';

// No test here completes an order, so nothing is sent to this address.
const MERCHANT_URL = 'http://localhost';

const payu = await new PayuStandIn(MERCHANT_URL).start();
const autopay = await new AutopayStandIn(MERCHANT_URL).start();
afterAll(() => Promise.all([payu.close(), autopay.close()]));

describe('PayU', () => {
  const { posId, clientId, clientSecret } = PAYU_MERCHANTS.sandbox;

  function requestToken(environment: 'sandbox' | 'production') {
    return fetch(`${payu.getApiUrl(environment)}/pl/standard/user/oauth/authorize`, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: clientId,
        client_secret: clientSecret,
      }),
    });
  }

  async function createOrder(overrides: object) {
    const token = (await (await requestToken('sandbox')).json()) as { access_token: string };
    return fetch(`${payu.getApiUrl('sandbox')}/api/v2_1/orders`, {
      method: 'POST',
      redirect: 'manual',
      headers: { authorization: `Bearer ${token.access_token}`, 'content-type': 'application/json' },
      body: JSON.stringify({
        merchantPosId: posId,
        customerIp: '127.0.0.1',
        description: 'Opłata',
        currencyCode: 'PLN',
        totalAmount: '100',
        products: [{ name: 'Opłata', unitPrice: '100', quantity: '1' }],
        notifyUrl: MERCHANT_URL,
        continueUrl: MERCHANT_URL,
        ...overrides,
      }),
    });
  }

  test.each([
    [{}, 302],
    [{ totalAmount: 100 }, 400],
    [{ customerIp: '0.0.0.0' }, 400],
    [{ buyer: { email: '' } }, 400],
    [{ continueUrl: 'classattendance://return' }, 400],
    [{ merchantPosId: '1' }, 403],
  ])('an order with %j gets HTTP %i', async (overrides, expectedStatus) => {
    expect((await createOrder(overrides)).status).toBe(expectedStatus);
  });

  test('a reused extOrderId is refused', async () => {
    const extOrderId = randomUUID();
    await createOrder({ extOrderId });

    expect(await (await createOrder({ extOrderId })).text()).toContain('ERROR_ORDER_NOT_UNIQUE');
  });

  test('sandbox keys are refused in production', async () => {
    expect((await requestToken('production')).status).toBe(401);
  });
});

describe('Autopay', () => {
  const { serviceId, sharedKey } = AUTOPAY_MERCHANTS.sandbox;

  test.each([
    [{}, '<redirecturl>'],
    [{ OrderID: 'a'.repeat(33) }, 'INVALID_PARAMETER'],
    [{ Amount: '1.5' }, 'INVALID_PARAMETER'],
    [{ Description: 'Opłata' }, 'INVALID_PARAMETER'],
    [{ ReturnURL: 'classattendance://return' }, 'INVALID_PARAMETER'],
    [{ Hash: 'wrong' }, 'INVALID_HASH'],
  ])('a start with %j gets %s', async (overrides, expectedText) => {
    const form = {
      ServiceID: serviceId,
      OrderID: '1',
      Amount: '1.50',
      Description: 'Fee',
      CustomerEmail: 'anna@example.com',
      ...overrides,
    };
    const hash = createHash('sha256')
      .update([...Object.values(form), sharedKey].join('|'))
      .digest('hex');

    const response = await fetch(`${autopay.getApiUrl('sandbox')}/payment`, {
      method: 'POST',
      headers: { BmHeader: 'pay-bm-continue-transaction-url' },
      body: new URLSearchParams({ Hash: hash, ...form }),
    });

    expect(await response.text()).toContain(expectedText);
  });
});
