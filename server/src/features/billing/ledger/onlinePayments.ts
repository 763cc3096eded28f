import type { PaymentProvider, PaymentStatus } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { recordAuditEvent } from '../../../core/audit';
import { isAnyId } from '../../../core/db/queryHelpers';
import { ApiError, requireFound } from '../../../core/errors';
import { publishChange } from '../../notifications';
import { applyCredit } from './allocations';
import { isOpenCharge, unpaidAmount } from './expressions';
import { assertGuardianCharges, selectGuardianCharges } from './guardianCharges';
import { lockLedger } from './lockLedger';

interface ChargeSelection {
  guardianId: string;
  /** Null selects every open charge of the guardian's children. */
  chargeIds: readonly string[] | null;
}

interface OpenCharges {
  amount: number;
  chargeIds: string[];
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
  const query = selectGuardianCharges(scope, guardianId)
    .select([
      sql<number>`coalesce(sum(${unpaidAmount}), 0)`.as('amount'),
      sql<string[]>`coalesce(array_agg(charges.id), '{}')`.as('chargeIds'),
    ])
    .where(isOpenCharge);
  return (chargeIds ? query.where(isAnyId('charges.id', chargeIds)) : query).executeTakeFirstOrThrow();
}

/** Creates an online payment for the unpaid remainders of the selected charges. No charge changes. */
export async function createPendingPayment(
  scope: SchoolScope,
  draft: ChargeSelection & { provider: PaymentProvider; isSandbox: boolean },
): Promise<OpenCharges & { id: string }> {
  const { guardianId, provider, isSandbox } = draft;
  await assertGuardianCharges(scope, guardianId, draft.chargeIds ?? []);
  const charges = await sumOpenCharges(scope, draft);
  if (charges.amount === 0) {
    throw new ApiError('nothing_to_pay', 'None of the selected charges is open');
  }
  return scope.db
    .insertInto('payments')
    .values({
      ...charges,
      guardianId,
      provider,
      isSandbox,
      method: 'online',
      status: 'pending',
      createdAt: scope.now,
    })
    .returning(['id', 'amount', 'chargeIds'])
    .executeTakeFirstOrThrow();
}

/**
 * Applies a verified status from the operator and returns the payment's resulting status. It is safe
 * to repeat and reorder: 'succeeded' and 'voided' are final, and 'failed' can only become 'succeeded'.
 */
export async function settlePayment(scope: SchoolScope, settlement: Settlement): Promise<PaymentStatus> {
  const { paymentId, status, paidAt = scope.now, providerReference } = settlement;
  await lockLedger(scope);
  const query = scope.db.selectFrom('payments').selectAll().where('id', '=', paymentId);
  const payment = requireFound(await query.executeTakeFirst(), 'Payment');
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
  await publishChange(scope, 'billing', { guardianIds: [payment.guardianId] });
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
  await lockLedger(scope);
  await scope.db
    .updateTable('payments')
    .set({ flag })
    .where(isAnyId('id', paymentIds))
    .where('status', '=', 'pending')
    .where('resolvedFlag', 'is distinct from', flag)
    .execute();
}
