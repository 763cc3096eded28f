import type { FastifyInstance, FastifyReply } from 'fastify';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { ValidationError } from 'yup';
import { PAYU_MERCHANTS, type OperatorEnvironment, type PayuMerchant } from './operatorKeys';
import { OperatorStandIn } from './OperatorStandIn';
import type { NotificationResponse, OperatorNotification, StandInOrder } from './OperatorStandIn';
import type { PaymentOutcome } from './payPage';
import { payuOrderRequestSchema, type PayuOrderRequest } from './payuOrderRequest';

const SUCCESS = { statusCode: 'SUCCESS' };

interface PayuStandInOrder extends StandInOrder {
  merchant: PayuMerchant;
  request: PayuOrderRequest;
  currency: string;
  status: string;
  createdAt: Date;
  paidAt?: Date;
}

interface OrdersRoute {
  Params: { reference?: string };
  Body?: string;
}

function sendError(
  reply: FastifyReply,
  status: number,
  statusCode: string,
  statusDesc?: string,
): FastifyReply {
  return reply
    .status(status)
    .header('correlation-id', randomUUID())
    .send({ status: { statusCode, statusDesc } });
}

function serializeOrder(order: PayuStandInOrder): object {
  const { extOrderId, notifyUrl, customerIp, description, products } = order.request;
  return {
    orderId: order.reference,
    extOrderId,
    orderCreateDate: order.createdAt,
    notifyUrl,
    customerIp,
    merchantPosId: order.merchant.posId,
    description,
    currencyCode: order.currency,
    totalAmount: String(order.amount),
    status: order.status,
    products,
  };
}

/** The parts of PayU's REST API 2.1 that the server uses. */
export class PayuStandIn extends OperatorStandIn<PayuStandInOrder> {
  readonly merchants: Record<OperatorEnvironment, PayuMerchant[]> = {
    sandbox: [PAYU_MERCHANTS.sandbox],
    production: [PAYU_MERCHANTS.production],
  };
  readonly merchantsByToken = new Map<string, PayuMerchant>();
  isAutomaticCaptureEnabled = true;

  constructor(merchantUrl: string) {
    super('PayU', merchantUrl);
  }

  buildNotification(order: PayuStandInOrder): OperatorNotification {
    // Indented, so that a receiver that re-serializes the JSON computes a wrong signature.
    const body = JSON.stringify(
      { order: serializeOrder(order), localReceiptDateTime: order.paidAt, properties: [] },
      null,
      1,
    );
    return this.signNotification(order, body);
  }

  signNotification({ merchant, request }: PayuStandInOrder, body: string): OperatorNotification {
    const signature = createHash('md5')
      .update(body + merchant.secondKey)
      .digest('hex');
    const headers = {
      'content-type': 'application/json;charset=UTF-8',
      'openpayu-signature': `sender=checkout;signature=${signature};algorithm=MD5;content=DOCUMENT`,
    };
    return { url: request.notifyUrl, headers, body };
  }

  buildReturnUrl({ request, status }: PayuStandInOrder): string {
    const url = new URL(request.continueUrl);
    if (status === 'CANCELED') {
      url.searchParams.set('error', '501');
    }
    return url.href;
  }

  protected isPayable({ status }: PayuStandInOrder): boolean {
    return status === 'NEW' || status === 'PENDING';
  }

  protected applyOutcome(order: PayuStandInOrder, outcome: PaymentOutcome, time: Date): void {
    if (outcome === 'fail') {
      order.status = 'CANCELED';
    } else if (outcome === 'neverConfirm') {
      order.status = 'PENDING';
    } else {
      order.status = this.isAutomaticCaptureEnabled ? 'COMPLETED' : 'WAITING_FOR_CONFIRMATION';
      order.paidAt = time;
    }
  }

  protected isAcknowledged(_order: PayuStandInOrder, { status }: NotificationResponse): boolean {
    return status === 200;
  }

  protected registerApi(api: FastifyInstance, environment: OperatorEnvironment): void {
    // JSON is kept as text, because calls without a body carry the content type too.
    api.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
      done(null, body),
    );

    api.post<{ Body?: Record<string, string> }>('/pl/standard/user/oauth/authorize', ({ body }, reply) => {
      const merchant = this.merchants[environment].find(
        ({ clientId, clientSecret }) => clientId === body?.client_id && clientSecret === body.client_secret,
      );
      if (!merchant || body?.grant_type !== 'client_credentials') {
        return reply
          .status(401)
          .send({ error: 'invalid_client', error_description: 'Bad client credentials' });
      }
      const token = randomUUID();
      this.merchantsByToken.set(token, merchant);
      return { access_token: token, token_type: 'bearer', expires_in: 43199, grant_type: body.grant_type };
    });

    for (const [method, path] of [
      ['POST', ''],
      ['GET', '/:reference'],
      ['DELETE', '/:reference'],
      ['POST', '/:reference/captures'],
    ] as const) {
      api.route<OrdersRoute>({
        method,
        url: `/api/v2_1/orders${path}`,
        handler: ({ headers, params, body }, reply) => {
          const merchant = this.merchantsByToken.get(headers.authorization?.split('Bearer ')[1] ?? '');
          if (!merchant || !this.merchants[environment].includes(merchant)) {
            return reply.status(401).send({ error: 'invalid_token' });
          }
          if (params.reference === undefined) {
            return this.createOrder(merchant, environment, body ?? '', reply);
          }
          const order = this.orders.get(params.reference);
          return order?.merchant === merchant
            ? this.handleOrderRequest(method, order, reply)
            : sendError(reply, 404, 'DATA_NOT_FOUND');
        },
      });
    }
  }

  private createOrder(
    merchant: PayuMerchant,
    environment: OperatorEnvironment,
    body: string,
    reply: FastifyReply,
  ): FastifyReply {
    let request: PayuOrderRequest;
    try {
      request = payuOrderRequestSchema.validateSync(JSON.parse(body), { strict: true });
    } catch (error) {
      return error instanceof ValidationError
        ? sendError(reply, 400, 'ERROR_VALUE_INVALID', error.path)
        : sendError(reply, 400, 'ERROR_SYNTAX');
    }
    const { extOrderId, merchantPosId, description } = request;
    if (merchantPosId !== merchant.posId) {
      return sendError(reply, 403, 'ERROR_VALUE_INVALID', 'merchantPosId');
    }
    const merchantOrders = [...this.orders.values()].filter((order) => order.merchant === merchant);
    if (extOrderId && merchantOrders.some((order) => order.request.extOrderId === extOrderId)) {
      return sendError(reply, 400, 'ERROR_ORDER_NOT_UNIQUE');
    }
    const reference = randomBytes(13).toString('hex').toUpperCase();
    const redirectUri = this.addOrder({
      reference,
      environment,
      description,
      amount: Number(request.totalAmount),
      currency: request.currencyCode,
      merchant,
      request,
      status: 'NEW',
      createdAt: new Date(),
    });
    return reply
      .status(302)
      .header('location', redirectUri)
      .send({ status: SUCCESS, redirectUri, orderId: reference, extOrderId });
  }

  private handleOrderRequest(
    method: 'GET' | 'POST' | 'DELETE',
    order: PayuStandInOrder,
    reply: FastifyReply,
  ): FastifyReply {
    if (method === 'GET') {
      return reply.send({ orders: [serializeOrder(order)], status: SUCCESS, properties: [] });
    }
    const isCapture = method === 'POST';
    const isAllowed = isCapture ? order.status === 'WAITING_FOR_CONFIRMATION' : order.status !== 'COMPLETED';
    if (!isAllowed) {
      return sendError(reply, 400, 'ERROR_VALUE_INVALID', `Order status is ${order.status}`);
    }
    order.status = isCapture ? 'COMPLETED' : 'CANCELED';
    void this.notifyMerchant(order);
    return reply.send({ orderId: order.reference, extOrderId: order.request.extOrderId, status: SUCCESS });
  }
}
