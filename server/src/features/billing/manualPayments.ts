import {
  createIssue,
  isPaymentVoidable,
  type Infer,
  type manualPaymentInput,
  type refundInput,
} from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError, createValidationError } from '../../core/errors';
import { toInstant } from '../../core/timeZone';
import { assertGuardianCharges, loadPayment } from './access';
import { recordPayment } from './ledger/recordPayments';
import { recordRefund } from './ledger/refunds';
import { voidPayments } from './ledger/voidPayments';

function resolvePaymentTime({ now, today, school }: SchoolScope, date: string): Date {
  if (date > today) {
    throw createValidationError('date', createIssue('futureDate'));
  }
  return date === today ? now : toInstant(date, '12:00', school.timeZone);
}

export async function recordManualPayment(
  scope: SchoolScope,
  guardianId: string,
  { date, ...payment }: Omit<Infer<typeof manualPaymentInput>, 'isDifferentPayment'>,
): Promise<{ id: string }> {
  await assertGuardianCharges(scope, guardianId, payment.chargeIds);
  const id = await recordPayment(scope, { ...payment, guardianId, paidAt: resolvePaymentTime(scope, date) });
  await recordAuditEvent(scope, { action: 'payment_recorded', guardianId, amount: payment.amount });
  return { id };
}

export async function recordManualRefund(
  scope: SchoolScope,
  guardianId: string,
  { date, ...refund }: Infer<typeof refundInput>,
): Promise<{ id: string }> {
  const id = await recordRefund(scope, { ...refund, guardianId, paidAt: resolvePaymentTime(scope, date) });
  await recordAuditEvent(scope, { action: 'refund_recorded', guardianId, amount: refund.amount });
  return { id };
}

export async function voidManualPayment(
  scope: SchoolScope,
  paymentId: string,
  reason: string,
): Promise<void> {
  // The operator can confirm a pending payment at any moment, so its status is read under the lock.
  await lockSchool(scope);
  const payment = await loadPayment(scope, paymentId);
  if (!isPaymentVoidable(payment)) {
    throw new ApiError('online_payment_not_voidable', `Payment ${payment.id} was confirmed by its operator`);
  }
  const voidedCount = await voidPayments(scope, [payment.id], reason);
  if (voidedCount > 0) {
    await recordAuditEvent(scope, {
      action: 'payment_voided',
      guardianId: payment.guardianId,
      amount: payment.amount,
    });
  }
}

export async function resolvePaymentFlag(scope: SchoolScope, payment: { id: string }): Promise<void> {
  await lockSchool(scope);
  const resolvedPayment = await scope.db
    .updateTable('payments')
    .set({ flag: null, resolvedFlag: sql.ref('flag') })
    .where('id', '=', payment.id)
    .where('flag', 'is not', null)
    .returning(['guardianId', 'amount'])
    .executeTakeFirst();
  if (resolvedPayment) {
    await recordAuditEvent(scope, { action: 'payment_flag_resolved', ...resolvedPayment });
  }
}
