import type { FileContent } from '@attendance/contract';
import type { IncomingHttpHeaders } from 'node:http';
import { ApiError } from '../../core/errors';
import type { Services } from '../../core/services';
import {
  buildAutopayConfirmation,
  hasValidNotificationHash,
  parseAutopayNotification,
  toAutopayReport,
} from './adapters/autopayMessages';
import { hasValidPayuSignature, parsePayuNotification } from './adapters/payuMessages';
import { applyReport } from './applyReport';
import { findOrder } from './orders';

const PAYU_ACKNOWLEDGEMENT: FileContent = { contentType: 'text/plain', bytes: Buffer.from('OK') };

export async function receivePayuNotification(
  services: Services,
  body: Buffer,
  headers: IncomingHttpHeaders,
): Promise<FileContent> {
  const notification = parsePayuNotification(body);
  if (!notification) {
    throw new ApiError('malformed_request', 'The body is not a PayU notification');
  }
  const order = await findOrder(services, notification.orderId);
  // The order of a key check or of a timed-out start is not stored. A 200 stops the resends.
  if (!order) {
    return PAYU_ACKNOWLEDGEMENT;
  }
  const isSigned = order.accounts.some(
    ({ operator, keys }) => operator === 'payu' && hasValidPayuSignature(body, headers, keys.secondKey),
  );
  if (!isSigned) {
    throw new ApiError('malformed_request', 'Header OpenPayu-Signature is missing or invalid');
  }
  if (notification.report && !(await applyReport(services, order, notification.report))) {
    throw new ApiError(
      'malformed_request',
      'orderId, merchantPosId, totalAmount or currencyCode differs from the order',
    );
  }
  return PAYU_ACKNOWLEDGEMENT;
}

export async function receiveAutopayNotification(services: Services, body: Buffer): Promise<FileContent> {
  const notification = parseAutopayNotification(body);
  if (!notification) {
    throw new ApiError('malformed_request', 'Parameter transactions is not an ITN with one transaction');
  }
  const order = await findOrder(services, notification.orderId);
  const signingAccount = order?.accounts
    .filter((account) => account.operator === 'autopay')
    .find(({ keys }) => hasValidNotificationHash(notification.list, keys));
  if (!order || !signingAccount) {
    throw new ApiError('malformed_request', 'The ITN has an unknown orderID or an invalid hash');
  }
  const isConfirmed = await applyReport(services, order, toAutopayReport(order.id, notification.list));
  const confirmation = buildAutopayConfirmation(order.id, isConfirmed, signingAccount.keys);
  return { contentType: 'application/xml; charset=utf-8', bytes: Buffer.from(confirmation) };
}
