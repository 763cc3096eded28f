import { object, type Schema } from 'yup';
import { field, LIMITS } from '../../core/field';
import { createIssue, type ValidationCode } from '../../core/validationIssue';
import { isValidAccountNumber, isValidTaxId } from './bankTransfer';
import { CHARGE_STATUSES } from './shapes';

export const BILLING_LIMITS = {
  paymentAmount: 10_000_000,
  chargeCount: 200,
  noteLength: 200,
  dueDay: 28,
} as const;

export const MANUAL_PAYMENT_METHODS = ['cash', 'transfer'] as const;

function createChecksumField(
  code: ValidationCode,
  isValid: (value: string) => boolean,
): Schema<string | null> {
  return field.optional(
    field.code
      .transform((value: string | null) => value && value.replace(/^PL/, ''))
      .test(code, createIssue(code), (value) => !value || isValid(value)),
  );
}

function createTargetField(target: 'child' | 'group'): Schema<string | null> {
  return field
    .optional(field.id)
    .test(
      'target',
      createIssue('required'),
      (value, { parent }) => parent.target !== target || value !== null,
    );
}

export const billingSettingsInput = object({
  accountNumber: createChecksumField('accountNumber', isValidAccountNumber),
  /** Defaults to the school's name. */
  transferRecipient: field.optional(field.name),
  taxId: createChecksumField('taxId', isValidTaxId),
  dueDay: field.integer(1, BILLING_LIMITS.dueDay),
});

export const singleChargeInput = object({
  target: field.enum(['child', 'group']),
  childId: createTargetField('child'),
  groupId: createTargetField('group'),
  description: field.name,
  amount: field.amount(1, LIMITS.price),
  dueDate: field.date,
});

export const refundInput = object({
  amount: field.amount(1, BILLING_LIMITS.paymentAmount),
  method: field.enum(MANUAL_PAYMENT_METHODS),
  date: field.date,
  note: field.optional(field.line(BILLING_LIMITS.noteLength)),
});

export const manualPaymentInput = refundInput.shape({
  /** The charges to cover first. */
  chargeIds: field.list(field.id, 0, BILLING_LIMITS.chargeCount).default([]),
  /** Without it, a transfer that a statement may have booked is refused with `transfer_already_booked`. */
  isDifferentPayment: field.optional(field.boolean),
});

export const voidPaymentInput = object({ reason: field.line(BILLING_LIMITS.noteLength) });

export const paymentFilterInput = object({ month: field.month, search: field.search, offset: field.offset });

export const chargeFilterInput = paymentFilterInput.shape({
  status: field.optional(field.enum(CHARGE_STATUSES)),
  groupId: field.optional(field.id),
});
