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

export const chargeTotalsShape = shape.object({ chargeCount: shape.integer, totalAmount: shape.amount });
export type ChargeTotals = Infer<typeof chargeTotalsShape>;

export const CHARGE_STATUSES = ['open', 'paid', 'cancelled'] as const;

export const chargeShape = shape.object({
  id: shape.id,
  childName: shape.string,
  kind: shape.enum(['single', 'monthly', 'opening_balance']),
  /** The admin's text for a single charge. The app names the other kinds in the reader's language. */
  description: shape.string,
  groupName: shape.nullable(shape.string),
  /** YYYY-MM: the billed month of a monthly charge, otherwise the month of `dueDate`. */
  month: shape.string,
  amount: shape.amount,
  paidAmount: shape.amount,
  dueDate: shape.date,
  status: shape.enum(CHARGE_STATUSES),
  isOverdue: shape.boolean,
});
export type Charge = Infer<typeof chargeShape>;

export const paymentShape = shape.object({
  id: shape.id,
  guardianId: shape.id,
  guardianName: shape.string,
  /** Negative for a refund. */
  amount: shape.amount,
  method: shape.enum(['online', 'cash', 'transfer', 'opening_balance']),
  status: shape.enum(PAYMENT_STATUSES),
  provider: shape.nullable(shape.enum(PAYMENT_PROVIDERS)),
  isSandbox: shape.boolean,
  date: shape.date,
});
export type Payment = Infer<typeof paymentShape>;

const paymentFlagShape = shape.enum(['duplicate', 'long_pending', 'unknown_status']);

export const flaggedPaymentShape = shape.object({ payment: paymentShape, flag: paymentFlagShape });

export const chargeDetailsShape = shape.object({
  primaryGuardianId: shape.id,
  allocations: shape.array(shape.object({ payment: paymentShape, amount: shape.amount })),
});
export type ChargeDetails = Infer<typeof chargeDetailsShape>;

export const paymentDetailsShape = shape.object({
  note: shape.nullable(shape.string),
  voidReason: shape.nullable(shape.string),
  providerReference: shape.nullable(shape.string),
  flag: shape.nullable(paymentFlagShape),
  allocations: shape.array(shape.object({ charge: chargeShape, amount: shape.amount })),
});
export type PaymentDetails = Infer<typeof paymentDetailsShape>;

const bankTransferShape = shape.object({
  accountNumber: shape.string,
  recipient: shape.string,
  taxId: shape.nullable(shape.string),
  /** Starts with the guardian's transfer reference. */
  title: shape.string,
});
export type BankTransfer = Infer<typeof bankTransferShape>;

export const guardianBillingShape = shape.object({
  guardianName: shape.string,
  transferReference: shape.string,
  balance: balanceShape,
  /** Oldest due first, at most BILLING_LIMITS.chargeCount. */
  openCharges: shape.array(chargeShape),
  /** Pending payments, and the latest payment if it failed and its charges are still open. */
  unsettledPayments: shape.array(paymentShape),
  /** Null until the school enters its account number. */
  transfer: shape.nullable(bankTransferShape),
});
export type GuardianBilling = Infer<typeof guardianBillingShape>;

export const statementEntryShape = shape.object({
  id: shape.id,
  /** Exactly one of `charge` and `payment` is set. */
  charge: shape.nullable(chargeShape),
  payment: shape.nullable(paymentShape),
  date: shape.date,
  /** The signed effect on the balance. Another guardian's payment counts only for shared children. */
  change: shape.amount,
  balanceAfter: shape.amount,
});
export type StatementEntry = Infer<typeof statementEntryShape>;

const familyArrearsShape = shape.object({
  guardianId: shape.id,
  guardianName: shape.string,
  phone: shape.nullable(shape.string),
  email: shape.nullable(shape.string),
  childNames: shape.array(shape.string),
  amount: shape.amount,
  /** Counted from the oldest overdue charge. */
  daysLate: shape.integer,
  lastReminderDate: shape.nullable(shape.date),
});
export type FamilyArrears = Infer<typeof familyArrearsShape>;

/** The totals cover all matching families, not only this page. */
export const arrearsPageShape = shape.object({
  items: shape.array(familyArrearsShape),
  nextOffset: shape.nullable(shape.integer),
  totalAmount: shape.amount,
  familyCount: shape.integer,
});
export type ArrearsPage = Infer<typeof arrearsPageShape>;

export const reminderCountsShape = shape.object({
  sentCount: shape.integer,
  withoutEmailCount: shape.integer,
  alreadyRemindedCount: shape.integer,
});
export type ReminderCounts = Infer<typeof reminderCountsShape>;

export const monthTotalsShape = shape.object({
  chargedAmount: shape.amount,
  unpaidAmount: shape.amount,
  revenue: shape.amount,
  revenueByMethod: shape.object({ online: shape.amount, transfer: shape.amount, cash: shape.amount }),
  /** The part of `revenue` that was paid in an operator's sandbox. */
  sandboxRevenue: shape.amount,
});
export type MonthTotals = Infer<typeof monthTotalsShape>;
