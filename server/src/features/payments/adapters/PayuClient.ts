import { MINUTE_MS, type PayuKeys } from '@attendance/contract';
import { array, number, object, string, type Schema } from 'yup';
import { hashToken } from '../../../core/secrets';
import { OperatorError, OperatorRefusalError, ORDER_CURRENCY, ORDER_VALIDITY_MS } from './operatorClient';
import type {
  CreatedOrder,
  OperatorClient,
  OperatorConnection,
  OrderIdentity,
  OrderReport,
  OrderRequest,
} from './operatorClient';
import {
  identifierSchema,
  parseMessage,
  redirectUrlSchema,
  sendOperatorRequest,
  type OperatorResponse,
} from './operatorHttp';
import { payuOrderSchema, toPayuReport, type PayuOrder } from './payuMessages';

const REFUSAL_STATUSES = [400, 401, 403];

const tokenSchema = object({ access_token: string().required(), expires_in: number().required() });
const createdOrderSchema = object({
  status: object({ statusCode: string().required().oneOf(['SUCCESS']) }).required(),
  orderId: identifierSchema,
  redirectUri: redirectUrlSchema,
});
const orderListSchema = object({ orders: array(payuOrderSchema).required() });
const errorSchema = object({ status: object({ statusCode: identifierSchema }).required() });

/** Keyed by a hash of the address and the client's credentials. */
const tokenCache = new Map<string, { token: string; renewAtMs: number }>();

function readBody<Body>({ status, headers, text }: OperatorResponse, schema: Schema<Body>): Body {
  const body = status < 400 ? parseMessage(text, JSON.parse, schema) : null;
  if (body === null) {
    const statusCode = parseMessage(text, JSON.parse, errorSchema)?.status.statusCode ?? 'none';
    const message = `Unexpected PayU response: HTTP ${status}, statusCode ${statusCode}, Correlation-Id ${headers.get('correlation-id')}`;
    throw REFUSAL_STATUSES.includes(status) ? new OperatorRefusalError(message) : new OperatorError(message);
  }
  return body;
}

/** A client for PayU GPO Europe's REST API 2.1. */
export class PayuClient implements OperatorClient {
  constructor(private readonly connection: OperatorConnection<PayuKeys>) {}

  async createOrder(request: OrderRequest): Promise<CreatedOrder> {
    const { orderId, description, payer } = request;
    const totalAmount = String(request.amount);
    const response = await this.callOrdersApi('POST', '', {
      merchantPosId: this.connection.keys.posId,
      extOrderId: orderId,
      customerIp: payer.ipAddress,
      description,
      currencyCode: ORDER_CURRENCY,
      totalAmount,
      products: [{ name: description, unitPrice: totalAmount, quantity: '1' }],
      buyer: { email: payer.email, language: payer.language },
      notifyUrl: request.notificationUrl,
      continueUrl: `${request.returnUrl}?order=${orderId}`,
      validityTime: String(ORDER_VALIDITY_MS / 1000),
    });
    const order = readBody(response, createdOrderSchema);
    return { operatorReference: order.orderId, redirectUrl: order.redirectUri };
  }

  /** Also captures an authorised order, which PayU cancels if automatic capture is off and nobody does. */
  async fetchReport({ operatorReference }: OrderIdentity): Promise<OrderReport> {
    const order = await this.fetchOrder(operatorReference);
    if (order.status !== 'WAITING_FOR_CONFIRMATION') {
      return toPayuReport(order);
    }
    await this.callOrdersApi('POST', `/${operatorReference}/captures`);
    return toPayuReport(await this.fetchOrder(operatorReference));
  }

  async cancelOrder({ operatorReference }: OrderIdentity): Promise<void> {
    await this.callOrdersApi('DELETE', `/${operatorReference}`);
  }

  private async fetchOrder(payuOrderId: string): Promise<PayuOrder> {
    const { orders } = readBody(await this.callOrdersApi('GET', `/${payuOrderId}`), orderListSchema);
    const order = orders.find(({ orderId }) => orderId === payuOrderId);
    if (!order) {
      throw new OperatorError(`PayU response does not contain orderId ${payuOrderId}`);
    }
    return order;
  }

  private async callOrdersApi(method: string, path: string, body?: object): Promise<OperatorResponse> {
    const { baseUrl, signal } = this.connection;
    const sendWithToken = (token: string): Promise<OperatorResponse> =>
      sendOperatorRequest(`${baseUrl}/api/v2_1/orders${path}`, {
        method,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: body && JSON.stringify(body),
        signal,
      });
    const response = await sendWithToken(this.readCachedToken() ?? (await this.fetchToken()));
    // PayU can revoke a token before it expires.
    return response.status === 401 ? sendWithToken(await this.fetchToken()) : response;
  }

  private get tokenCacheKey(): string {
    const { baseUrl, keys } = this.connection;
    return hashToken(JSON.stringify([baseUrl, keys.clientId, keys.clientSecret]));
  }

  private readCachedToken(): string | null {
    const entry = tokenCache.get(this.tokenCacheKey);
    return entry && entry.renewAtMs > this.connection.now.getTime() ? entry.token : null;
  }

  private async fetchToken(): Promise<string> {
    const { baseUrl, keys, now, signal } = this.connection;
    const response = await sendOperatorRequest(`${baseUrl}/pl/standard/user/oauth/authorize`, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: keys.clientId,
        client_secret: keys.clientSecret,
      }),
      signal,
    });
    const { access_token: token, expires_in: lifetimeSeconds } = readBody(response, tokenSchema);
    tokenCache.set(this.tokenCacheKey, {
      token,
      renewAtMs: now.getTime() + lifetimeSeconds * 1000 - MINUTE_MS,
    });
    return token;
  }
}
