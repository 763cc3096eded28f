import { HOUR_MS, type Language } from '@attendance/contract';

/** Shorter than a day, so that an abandoned order fails before it is flagged as long pending. */
export const ORDER_VALIDITY_MS = 12 * HOUR_MS;
export const ORDER_CURRENCY = 'PLN';

export interface OrderRequest {
  orderId: string;
  amount: number;
  description: string;
  payer: { email: string; ipAddress: string; language: Language };
  notificationUrl: string;
  returnUrl: string;
}

export interface CreatedOrder {
  operatorReference: string;
  redirectUrl: string;
}

export interface OrderIdentity {
  id: string;
  operatorReference: string;
}

export interface OperatorTransaction {
  reference: string;
  status: 'pending' | 'succeeded' | 'failed' | 'unknown';
  amount: number;
  currency: string;
  paidAt: Date | null;
}

/** An operator's authenticated statement about one order, from a notification or a status query. */
export interface OrderReport {
  orderId: string;
  merchantId: string;
  transactions: OperatorTransaction[];
}

export interface OperatorConnection<Keys> {
  baseUrl: string;
  keys: Keys;
  now: Date;
  /** One deadline for all calls of the client. */
  signal: AbortSignal;
}

/** Every method rejects with an OperatorError unless the operator gives a valid answer in time. */
export interface OperatorClient {
  createOrder(request: OrderRequest): Promise<CreatedOrder>;
  fetchReport(order: OrderIdentity): Promise<OrderReport>;
  /** Asks for cancellation. Only a later report tells whether the order was paid first. */
  cancelOrder(order: OrderIdentity): Promise<void>;
}

/** The message is logged, so it holds no key and no personal data. */
export class OperatorError extends Error {}

/** The operator understood the request and refused it, usually because of wrong keys. */
export class OperatorRefusalError extends OperatorError {}
