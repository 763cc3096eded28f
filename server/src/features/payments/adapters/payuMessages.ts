import { createHash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { object, string, type InferType } from 'yup';
import { isEqualInConstantTime } from '../../../core/secrets';
import type { OperatorTransaction, OrderReport } from './operatorClient';
import { identifierSchema, parseMessage } from './operatorHttp';

const SIGNATURE_ALGORITHMS = ['md5', 'sha1', 'sha256', 'sha384', 'sha512'];

const STATUSES = new Map<string, OperatorTransaction['status']>([
  ['NEW', 'pending'],
  ['PENDING', 'pending'],
  ['WAITING_FOR_CONFIRMATION', 'pending'],
  ['COMPLETED', 'succeeded'],
  ['CANCELED', 'failed'],
]);

export const payuOrderSchema = object({
  orderId: identifierSchema,
  extOrderId: identifierSchema,
  merchantPosId: string().required(),
  status: string().required(),
  totalAmount: string().required().matches(/^\d+$/),
  currencyCode: string().required(),
}).required();
export type PayuOrder = InferType<typeof payuOrderSchema>;

const orderNotificationSchema = object({ order: payuOrderSchema, localReceiptDateTime: string().nullable() });
const refundNotificationSchema = object({ extOrderId: identifierSchema, refund: object().required() });

export function toPayuReport(order: PayuOrder, receiptTime?: string | null): OrderReport {
  const paidAtMs = Date.parse(receiptTime ?? '');
  return {
    orderId: order.extOrderId,
    merchantId: order.merchantPosId,
    transactions: [
      {
        reference: order.orderId,
        status: STATUSES.get(order.status) ?? 'unknown',
        amount: Number(order.totalAmount),
        currency: order.currencyCode,
        paidAt: Number.isNaN(paidAtMs) ? null : new Date(paidAtMs),
      },
    ],
  };
}

/** Does not verify the signature. `report` is null for a refund, which the office records itself. */
export function parsePayuNotification(body: Buffer): { orderId: string; report: OrderReport | null } | null {
  const notification = parseMessage(body.toString(), JSON.parse, orderNotificationSchema);
  if (notification) {
    const report = toPayuReport(notification.order, notification.localReceiptDateTime);
    return { orderId: report.orderId, report };
  }
  const refund = parseMessage(body.toString(), JSON.parse, refundNotificationSchema);
  return refund && { orderId: refund.extOrderId, report: null };
}

export function hasValidPayuSignature(
  body: Buffer,
  headers: IncomingHttpHeaders,
  secondKey: string,
): boolean {
  const header = String(headers['openpayu-signature'] ?? headers['x-openpayu-signature'] ?? '');
  const parameters = new URLSearchParams(header.toLowerCase().replace(/;\s*/g, '&'));
  const algorithm = parameters.get('algorithm')?.replace('-', '') ?? '';
  if (!SIGNATURE_ALGORITHMS.includes(algorithm)) {
    return false;
  }
  const expectedSignature = createHash(algorithm).update(body).update(secondKey).digest('hex');
  return isEqualInConstantTime(parameters.get('signature') ?? '', expectedSignature);
}
