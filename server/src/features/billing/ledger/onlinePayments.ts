import type { PaymentProvider, PaymentStatus } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { recordAuditEvent } from '../../../core/audit';
import { lockSchool } from '../../../core/db/lockSchool';
import { isAnyId } from '../../../core/db/queryHelpers';
import { ApiError } from '../../../core/errors';
import { publishChange } from '../../notifications';
import { assertGuardianCharges, loadPayment } from '../access';
import { applyCredit } from './allocations';
import { isGuardianCharge, isOpenCharge, sumAmounts, unpaidAmount } from './expressions';

interface ChargeSelection {
  guardianId: string;
  /** Null selects every open charge of the guardian's children. */
  chargeIds: readonly string[] | null;
}

interface OpenCharges {
  amount: number;
  chargeIds: string[];
}

interface OnlinePaymentDraft extends OpenCharges {
  guardianId: string;
  provider: PaymentProvider;
  providerReference?: string | null;
  isSandbox: boolean;
}

interface Settlement {
  paymentId: string;
  status: Exclude<PaymentStatus, 'voided'>;
  /** The operator's time of payment. Defaults to now. */
  paidAt?: Date;
  providerReference?: string;
}

function sumOpenCharges(
  scope: SchoolScope,
  { guardianId, chargeIds }: ChargeSelection,
): Promise<OpenCharges> {
  const query = scope.db
    .selectFrom('charges')
    .select([
      sumAmounts(unpaidAmount).as('amount'),
      sql<string[]>`coalesce(array_agg(charges.id), '{}')`.as('chargeIds'),
    ])
    .where(isGuardianCharge(guardianId))
    .where(isOpenCharge);
  return (chargeIds ? query.where(isAnyId('charges.id', chargeIds)) : query).executeTakeFirstOrThrow();
}

/** Returns the selected charges that are still open, with the sum of their unpaid remainders. */
export async function quoteOpenCharges(scope: SchoolScope, selection: ChargeSelection): Promise<OpenCharges> {
  await assertGuardianCharges(scope, selection.guardianId, selection.chargeIds ?? []);
  const charges = await sumOpenCharges(scope, selection);
  if (charges.amount === 0) {
    throw new ApiError('nothing_to_pay', 'None of the selected charges is open');
  }
  return charges;
}

/** No charge changes until the payment is settled. */
export function createPendingPayment(
  { db, now }: SchoolScope,
  draft: OnlinePaymentDraft,
): Promise<{ id: string }> {
  const { guardianId, amount, chargeIds, provider, providerReference, isSandbox } = draft;
  return db
    .insertInto('payments')
    .values({
      guardianId,
      amount,
      chargeIds,
      provider,
      providerReference,
      isSandbox,
      method: 'online',
      status: 'pending',
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/**
 * Applies a verified status from the operator and returns the payment's resulting status. It is safe
 * to repeat and reorder: 'succeeded' and 'voided' are final, and 'failed' can only become 'succeeded'.
 */
export async function settlePayment(scope: SchoolScope, settlement: Settlement): Promise<PaymentStatus> {
  const { paymentId, status, paidAt = scope.now, providerReference } = settlement;
  await lockSchool(scope);
  const payment = await loadPayment(scope, paymentId);
  if (payment.status === 'succeeded' || payment.status === 'voided') {
    return payment.status;
  }

  const update = scope.db.updateTable('payments').where('id', '=', paymentId);
  if (providerReference) {
    await update.set({ providerReference }).execute();
  }
  if (status === 'pending' || status === payment.status) {
    return payment.status;
  }
  publishChange(scope, 'billing', { guardianIds: [payment.guardianId] });
  if (status === 'failed') {
    await update.set({ status, flag: null }).execute();
    return status;
  }

  const isDuplicate = (await sumOpenCharges(scope, payment)).amount < payment.amount;
  await update.set({ status, paidAt, flag: isDuplicate ? 'duplicate' : null }).execute();
  await applyCredit(scope, [paymentId]);
  await recordAuditEvent(scope, {
    action: 'payment_recorded',
    guardianId: payment.guardianId,
    amount: payment.amount,
  });
  return status;
}

/** Flags those of `paymentIds` that are still pending. Settling a payment clears the flag. */
export async function flagPendingPayments(
  scope: SchoolScope,
  paymentIds: readonly string[],
  flag: 'long_pending' | 'unknown_status',
): Promise<void> {
  await lockSchool(scope);
  await scope.db
    .updateTable('payments')
    .set({ flag })
    .where(isAnyId('id', paymentIds))
    .where('status', '=', 'pending')
    .where('resolvedFlag', 'is distinct from', flag)
    .execute();
}
