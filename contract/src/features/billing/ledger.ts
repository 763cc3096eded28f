import { shape, type Infer } from '../../core/shape';

export const PAYMENT_STATUSES = ['pending', 'succeeded', 'failed', 'voided'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const PAYMENT_PROVIDERS = ['payu', 'autopay'] as const;
export type PaymentProvider = (typeof PAYMENT_PROVIDERS)[number];

export const balanceShape = shape.object({
  /** The guardian's credit minus `dueAmount`. */
  balance: shape.amount,
  /** The unpaid remainders of the charges of the guardian's children. */
  dueAmount: shape.amount,
  overdueAmount: shape.amount,
  /** The earliest due date of an open charge. */
  firstDueDate: shape.nullable(shape.date),
  /** The guardian's online payments that the operator has not decided yet. */
  pendingAmount: shape.amount,
});
export type Balance = Infer<typeof balanceShape>;

export const withdrawalChargesShape = shape.object({
  /** The unpaid remainders that stay: the child's charges of this group and those of no group. */
  remainingAmount: shape.amount,
  /** The total of the later months' charges. */
  cancelledAmount: shape.amount,
  /** The paid part of `cancelledAmount`, which becomes credit. */
  releasedAmount: shape.amount,
});
export type WithdrawalCharges = Infer<typeof withdrawalChargesShape>;
