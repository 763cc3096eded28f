import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { lockSchool } from '../../../core/db/lockSchool';
import { isAnyId } from '../../../core/db/queryHelpers';
import { ApiError, requireFound } from '../../../core/errors';
import { recordPayment, type PaymentDraft } from './recordPayments';

type RefundDraft = Omit<PaymentDraft, 'chargeIds' | 'isSandbox'>;

interface RefundSource {
  paymentId: string;
  amount: number;
  isSandbox: boolean;
}

function sumSources(sources: RefundSource[]): number {
  return sources.reduce((total, { amount }) => total + amount, 0);
}

/** Takes up to `amount` from the guardian's credit, newest payment first. */
async function planRefundSources(
  { db }: SchoolScope,
  { guardianId, amount }: RefundDraft,
): Promise<RefundSource[]> {
  const { rows } = await sql<RefundSource>`
    select id as payment_id, is_sandbox, least(credit_amount, ${amount} - newer_credit) as amount
    from (
      select id, is_sandbox, credit_amount,
        sum(credit_amount) over (order by listed_at desc, entry_number desc) - credit_amount as newer_credit
      from payments where guardian_id = ${guardianId} and credit_amount > 0
    ) credit
    where newer_credit < ${amount}`.execute(db);
  return rows;
}

async function storeRefundSources(
  { db }: SchoolScope,
  refundId: string,
  sources: RefundSource[],
): Promise<void> {
  await sql`
    with sources as (
      insert into refund_sources (refund_id, payment_id, amount)
      select ${refundId}, "paymentId", amount
      from json_to_recordset(${JSON.stringify(sources)}) as source ("paymentId" uuid, amount integer)
      returning payment_id, amount
    )
    update payments set refunded_amount = refunded_amount + sources.amount
    from sources where payments.id = sources.payment_id`.execute(db);
}

/**
 * Records a negative entry and returns its id. The part that sandbox credit covers is a separate
 * sandbox entry, so that the switch to production voids it with the sandbox payments.
 */
export async function recordRefund(scope: SchoolScope, refund: RefundDraft): Promise<string> {
  await lockSchool(scope);
  const sources = await planRefundSources(scope, refund);
  if (sumSources(sources) < refund.amount) {
    throw new ApiError(
      'refund_exceeds_credit',
      `Refund amount ${refund.amount} exceeds the guardian's credit of ${sumSources(sources)}`,
    );
  }
  const refundIds: string[] = [];
  for (const isSandbox of [false, true]) {
    const entrySources = sources.filter((source) => source.isSandbox === isSandbox);
    if (entrySources.length > 0) {
      const refundId = await recordPayment(scope, {
        ...refund,
        isSandbox,
        amount: -sumSources(entrySources),
      });
      await storeRefundSources(scope, refundId, entrySources);
      refundIds.push(refundId);
    }
  }
  return requireFound(refundIds[0], 'Refund');
}

/** Returns the amounts of the given refunds to the payments' credit. The caller holds the school lock. */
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
