import { getMonth, type ChargeTotals, type WithdrawalCharges } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { isAnyId } from '../../../core/db/queryHelpers';
import { publishChange } from '../../notifications';
import { applyCredit, releaseAllocations } from './allocations';
import { sumAmounts, unpaidAmount } from './expressions';
import { sumCharges } from './issueCharges';
import { lockLedger } from './lockLedger';

interface Withdrawal {
  childId: string;
  groupId: string;
  /** The last month (YYYY-MM) whose charge stays. Defaults to the current month. */
  lastMonth?: string;
}

async function cancelMatchingCharges(
  scope: SchoolScope,
  condition: RawBuilder<boolean>,
  { isCancelledByWithdrawal }: { isCancelledByWithdrawal: boolean },
): Promise<ChargeTotals> {
  await lockLedger(scope);
  const charges = await scope.db
    .updateTable('charges')
    .set({ cancelledAt: scope.now, isCancelledByWithdrawal })
    .where(condition)
    .where('cancelledAt', 'is', null)
    .returning(['id', 'childId', 'amount'])
    .execute();
  const chargeIds = charges.map(({ id }) => id);
  await releaseAllocations(scope, 'chargeId', chargeIds);
  await applyCredit(scope);
  await publishChange(scope, 'billing', { childIds: charges.map(({ childId }) => childId) });
  return sumCharges(charges);
}

/** What was paid for the charges becomes the payers' credit. */
export function cancelCharges(scope: SchoolScope, chargeIds: readonly string[]): Promise<ChargeTotals> {
  return cancelMatchingCharges(scope, isAnyId('id', chargeIds), { isCancelledByWithdrawal: false });
}

function isAfterWithdrawal({ today }: SchoolScope, withdrawals: readonly Withdrawal[]): RawBuilder<boolean> {
  return sql`charges.id in (
    select c.id from unnest(
      ${withdrawals.map(({ childId }) => childId)}::uuid[],
      ${withdrawals.map(({ groupId }) => groupId)}::uuid[],
      ${withdrawals.map(({ lastMonth = getMonth(today) }) => `${lastMonth}-01`)}::date[]
    ) as w (child_id, group_id, last_month)
    join charges c on c.child_id = w.child_id and c.group_id = w.group_id and c.month > w.last_month)`;
}

/** Cancels the later months' charges. They are issued again if the child enrols again. */
export async function cancelChargesAfterWithdrawal(
  scope: SchoolScope,
  withdrawals: readonly Withdrawal[],
): Promise<void> {
  await cancelMatchingCharges(scope, isAfterWithdrawal(scope, withdrawals), {
    isCancelledByWithdrawal: true,
  });
}

export function previewWithdrawalCharges(
  scope: SchoolScope,
  withdrawal: Withdrawal,
): Promise<WithdrawalCharges> {
  const charges = scope.db
    .selectFrom('charges')
    .select(['amount', 'paidAmount', isAfterWithdrawal(scope, [withdrawal]).as('isLater')])
    .where('childId', '=', withdrawal.childId)
    .where((eb) => eb('groupId', '=', withdrawal.groupId).or('groupId', 'is', null))
    .where('cancelledAt', 'is', null);
  return scope.db
    .selectFrom(charges.as('charges'))
    .select([
      sumAmounts(unpaidAmount, sql`not is_later`).as('remainingAmount'),
      sumAmounts(sql`amount`, sql`is_later`).as('cancelledAmount'),
      sumAmounts(sql`paid_amount`, sql`is_later`).as('releasedAmount'),
    ])
    .executeTakeFirstOrThrow();
}
