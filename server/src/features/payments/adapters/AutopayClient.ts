import { removeAccents, type AutopayKeys } from '@attendance/contract';
import { randomBytes } from 'node:crypto';
import { object, string } from 'yup';
import { toLocalInstant } from '../../../core/timeZone';
import {
  AUTOPAY_TIME_ZONE,
  computeAutopayHash,
  hasValidStatusHash,
  isValidAutopayHash,
  parseTransactionList,
  parseXmlRoot,
  toAutopayReport,
} from './autopayMessages';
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

const MAX_DESCRIPTION_LENGTH = 79;

const linkSchema = object({
  status: string().required().oneOf(['PENDING']),
  redirecturl: redirectUrlSchema,
  orderID: identifierSchema,
  remoteID: identifierSchema,
  hash: string().required(),
});
// A refused pre-transaction has `reason`, and an <error> document has `name`.
const refusalSchema = object({ reason: identifierSchema.optional(), name: identifierSchema.optional() });

function formatDescription(description: string): string {
  return removeAccents(description)
    .replace(/[^A-Za-z0-9.:,-]+/g, ' ')
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .trim();
}

function createResponseError({ status, text }: OperatorResponse): OperatorError {
  const refusal = parseMessage(text, parseXmlRoot, refusalSchema);
  const reason = refusal?.reason ?? refusal?.name;
  const message = `Unexpected Autopay response: HTTP ${status}, reason ${reason ?? 'none'}`;
  return reason && status < 500 ? new OperatorRefusalError(message) : new OperatorError(message);
}

/** A client for Autopay's online gateway. It starts payments as pre-transactions. */
export class AutopayClient implements OperatorClient {
  constructor(private readonly connection: OperatorConnection<AutopayKeys>) {}

  async createOrder(request: OrderRequest): Promise<CreatedOrder> {
    const { keys, now } = this.connection;
    const expiry = toLocalInstant(new Date(now.getTime() + ORDER_VALIDITY_MS), AUTOPAY_TIME_ZONE);
    const response = await this.postSignedForm('/payment', 'pay-bm-continue-transaction-url', {
      OrderID: request.orderId,
      Amount: (request.amount / 100).toFixed(2),
      Description: formatDescription(request.description),
      GatewayID: '0',
      Currency: ORDER_CURRENCY,
      CustomerEmail: request.payer.email,
      CustomerIP: request.payer.ipAddress,
      ValidityTime: `${expiry.date} ${expiry.time}:00`,
      ReturnURL: request.returnUrl,
    });
    const link = parseMessage(response.text, parseXmlRoot, linkSchema);
    if (!link) {
      throw createResponseError(response);
    }
    if (
      !isValidAutopayHash(link.hash, [link.status, link.redirecturl, request.orderId, link.remoteID], keys)
    ) {
      throw new OperatorError(`Autopay link for OrderID ${request.orderId} has an invalid hash`);
    }
    return { operatorReference: link.remoteID, redirectUrl: link.redirecturl };
  }

  async fetchReport({ id }: OrderIdentity): Promise<OrderReport> {
    const response = await this.postSignedForm('/webapi/transactionStatus', 'pay-bm', { OrderID: id });
    const list = parseTransactionList(response.text);
    if (!list) {
      throw createResponseError(response);
    }
    if (!hasValidStatusHash(list, this.connection.keys)) {
      throw new OperatorError(`Autopay status for OrderID ${id} has an invalid hash`);
    }
    return toAutopayReport(id, list);
  }

  async cancelOrder({ id }: OrderIdentity): Promise<void> {
    await this.postSignedForm('/webapi/transactionCancel', 'pay-bm', {
      MessageID: randomBytes(16).toString('hex'),
      OrderID: id,
    });
  }

  /** `fields` must be listed in Autopay's hash order. */
  private postSignedForm(
    path: string,
    bmHeader: string,
    fields: Record<string, string>,
  ): Promise<OperatorResponse> {
    const { baseUrl, keys, signal } = this.connection;
    const form = { ServiceID: keys.serviceId, ...fields };
    return sendOperatorRequest(baseUrl + path, {
      method: 'POST',
      headers: { BmHeader: bmHeader },
      body: new URLSearchParams({ ...form, Hash: computeAutopayHash(Object.values(form), keys) }),
      signal,
    });
  }
}
