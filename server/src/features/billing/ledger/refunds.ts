import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { isAnyId } from '../../../core/db/queryHelpers';
import { ApiError } from '../../../core/errors';
import { recordPayment, type PaymentDraft } from './recordPayments';

/** Records a negative entry that takes `refund.amount` from the guardian's credit, newest payment first. */
export async function recordRefund(
  scope: SchoolScope,
  refund: Omit<PaymentDraft, 'chargeIds'>,
): Promise<string> {
  const { guardianId, amount } = refund;
  const refundId = await recordPayment(scope, { ...refund, amount: -amount });
  const { rows: sources } = await sql<{ amount: number }>`
    with credit as (
      select id, credit_amount,
        sum(credit_amount) over (order by listed_at desc, entry_number desc) - credit_amount as newer_credit
      from payments where guardian_id = ${guardianId} and credit_amount > 0
    ), sources as (
      insert into refund_sources (refund_id, payment_id, amount)
      select ${refundId}, id, least(credit_amount, ${amount} - newer_credit)
      from credit where newer_credit < ${amount}
      returning payment_id, amount
    )
    update payments set refunded_amount = refunded_amount + sources.amount
    from sources where payments.id = sources.payment_id
    returning sources.amount`.execute(scope.db);
  const coveredAmount = sources.reduce((total, source) => total + source.amount, 0);
  if (coveredAmount < amount) {
    throw new ApiError(
      'refund_exceeds_credit',
      `Refund amount ${amount} exceeds the guardian's credit of ${coveredAmount}`,
    );
  }
  return refundId;
}

/** Returns the amounts of the given refunds to the payments' credit. The caller holds the ledger lock. */
export async function releaseRefunds({ db }: SchoolScope, refundIds: readonly string[]): Promise<void> {
  await sql`
    with sources as (delete from refund_sources where ${isAnyId('refundId', refundIds)} returning payment_id, amount)
    update payments set refunded_amount = refunded_amount - total.amount
    from (select payment_id, sum(amount) as amount from sources group by payment_id) total
    where payments.id = total.payment_id`.execute(db);
}

export async function assertNotRefunded({ db }: SchoolScope, paymentIds: readonly string[]): Promise<void> {
  const source = await db
    .selectFrom('refundSources')
    .selectAll()
    .where(isAnyId('paymentId', paymentIds))
    .executeTakeFirst();
  if (source) {
    throw new ApiError(
      'payment_already_refunded',
      `Payment ${source.paymentId} funds refund ${source.refundId}, which must be voided first`,
    );
  }
}
