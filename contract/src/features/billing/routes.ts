import { object } from 'yup';
import { field } from '../../core/field';
import { defineRoute } from '../../core/route';
import { createdShape, shape, type Infer } from '../../core/shape';
import {
  billingSettingsInput,
  chargeFilterInput,
  manualPaymentInput,
  paymentFilterInput,
  refundInput,
  singleChargeInput,
  voidPaymentInput,
} from './inputs';
import {
  arrearsPageShape,
  chargeDetailsShape,
  chargeShape,
  flaggedPaymentShape,
  guardianBillingShape,
  chargeTotalsShape,
  monthTotalsShape,
  paymentDetailsShape,
  paymentShape,
  reminderCountsShape,
  statementEntryShape,
} from './shapes';

export const billingErrors = {
  nothing_to_pay: 409,
  no_children_to_charge: 409,
  refund_exceeds_credit: 409,
  payment_already_refunded: 409,
  online_payment_not_voidable: 409,
} as const;

const pageInput = object({ offset: field.offset });

const billingSettingsShape = shape.object({
  accountNumber: shape.nullable(shape.string),
  transferRecipient: shape.nullable(shape.string),
  taxId: shape.nullable(shape.string),
  dueDay: shape.integer,
});
export type BillingSettings = Infer<typeof billingSettingsShape>;

export const billingRoutes = {
  getOwnBilling: defineRoute({
    method: 'GET',
    path: '/api/billing/own',
    summary: "Get the guardian's balance, open charges and transfer details",
    access: ['guardian'],
    output: guardianBillingShape,
  }),
  listOwnCharges: defineRoute({
    method: 'GET',
    path: '/api/billing/own/charges',
    summary: "List the charges of the guardian's children, newest month first",
    access: ['guardian'],
    input: pageInput,
    output: shape.page(chargeShape),
  }),
  listOwnPayments: defineRoute({
    method: 'GET',
    path: '/api/billing/own/payments',
    summary: "List the guardian's payments and refunds, newest first",
    access: ['guardian'],
    input: pageInput,
    output: shape.page(paymentShape),
  }),
  getGuardianBilling: defineRoute({
    method: 'GET',
    path: '/api/guardians/:guardianId/billing',
    summary: "Get a guardian's balance and open charges",
    access: ['admin'],
    output: guardianBillingShape,
  }),
  listStatementEntries: defineRoute({
    method: 'GET',
    path: '/api/guardians/:guardianId/statement',
    summary: "List a guardian's charges and payments with a running balance, newest first",
    access: ['admin'],
    input: pageInput,
    output: shape.page(statementEntryShape),
  }),
  recordPayment: defineRoute({
    method: 'POST',
    path: '/api/guardians/:guardianId/payments',
    summary: 'Record cash or a transfer received from a guardian',
    access: ['admin'],
    input: manualPaymentInput,
    output: createdShape,
    isAllowedAfterTrial: true,
  }),
  recordRefund: defineRoute({
    method: 'POST',
    path: '/api/guardians/:guardianId/refunds',
    summary: "Record a refund of a guardian's credit",
    access: ['admin'],
    input: refundInput,
    output: createdShape,
  }),
  listArrears: defineRoute({
    method: 'GET',
    path: '/api/billing/arrears',
    summary: 'List families with overdue charges, largest amount first',
    access: ['admin'],
    input: pageInput.shape({ search: field.search }),
    output: arrearsPageShape,
  }),
  sendPaymentReminders: defineRoute({
    method: 'POST',
    path: '/api/billing/reminders',
    summary: 'E-mail one family in arrears, or all of them, at most once a day each',
    access: ['admin'],
    input: object({ guardianId: field.optional(field.id) }),
    output: reminderCountsShape,
  }),
  getBillingAlerts: defineRoute({
    method: 'GET',
    path: '/api/billing/alerts',
    summary: "Get what needs the admin's attention in billing",
    access: ['admin'],
    output: shape.object({ flaggedCount: shape.integer, hasAccountNumber: shape.boolean }),
  }),
  getMonthTotals: defineRoute({
    method: 'GET',
    path: '/api/billing/totals',
    summary: "Get a month's charged amount and revenue",
    access: ['admin'],
    input: object({ month: field.month }),
    output: monthTotalsShape,
  }),
  listCharges: defineRoute({
    method: 'GET',
    path: '/api/billing/charges',
    summary: "List a month's charges by child",
    access: ['admin'],
    input: chargeFilterInput,
    output: shape.page(chargeShape),
  }),
  createCharges: defineRoute({
    method: 'POST',
    path: '/api/billing/charges',
    summary: 'Issue a single charge to a child, or to each child of a group',
    access: ['admin'],
    input: singleChargeInput,
    output: chargeTotalsShape,
  }),
  getChargeDetails: defineRoute({
    method: 'GET',
    path: '/api/billing/charges/:chargeId',
    summary: 'Get the payments that cover a charge',
    access: ['admin'],
    output: chargeDetailsShape,
  }),
  cancelCharge: defineRoute({
    method: 'POST',
    path: '/api/billing/charges/:chargeId/cancellation',
    summary: 'Cancel a charge, or that charge for its whole group; what was paid becomes credit',
    access: ['admin'],
    input: object({ appliesToGroup: field.boolean.default(false) }),
  }),
  listPayments: defineRoute({
    method: 'GET',
    path: '/api/billing/payments',
    summary: "List a month's payments and refunds, newest first",
    access: ['admin'],
    input: paymentFilterInput,
    output: shape.page(paymentShape),
  }),
  listFlaggedPayments: defineRoute({
    method: 'GET',
    path: '/api/billing/flagged-payments',
    summary: 'List the online payments that need checking',
    access: ['admin'],
    input: pageInput,
    output: shape.page(flaggedPaymentShape),
  }),
  getPaymentDetails: defineRoute({
    method: 'GET',
    path: '/api/billing/payments/:paymentId',
    summary: "Get a payment's notes and the charges that it covers",
    access: ['admin'],
    output: paymentDetailsShape,
  }),
  voidPayment: defineRoute({
    method: 'POST',
    path: '/api/billing/payments/:paymentId/void',
    summary: 'Void a mistyped payment or refund',
    access: ['admin'],
    input: voidPaymentInput,
    isAllowedAfterTrial: true,
  }),
  resolvePaymentFlag: defineRoute({
    method: 'DELETE',
    path: '/api/billing/payments/:paymentId/flag',
    summary: 'Mark a flagged payment as checked',
    access: ['admin'],
  }),
  getBillingSettings: defineRoute({
    method: 'GET',
    path: '/api/billing/settings',
    summary: "Get the school's transfer details and due day",
    access: ['admin'],
    output: billingSettingsShape,
  }),
  updateBillingSettings: defineRoute({
    method: 'PUT',
    path: '/api/billing/settings',
    summary: "Update the school's transfer details and due day",
    access: ['admin'],
    input: billingSettingsInput,
  }),
};
