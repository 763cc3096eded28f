import { getMonth, type ChargeTotals, type WithdrawalCharges } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { recordAuditEvent } from '../../../core/audit';
import { lockSchool } from '../../../core/db/lockSchool';
import { isAnyId } from '../../../core/db/queryHelpers';
import { publishChange } from '../../notifications';
import { applyCredit, releaseAllocations } from './allocations';
import { sumAmounts, unpaidAmount } from './expressions';
import { sumCharges } from './issueCharges';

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
  await lockSchool(scope);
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
  publishChange(scope, 'billing', { childIds: charges.map(({ childId }) => childId) });
  return sumCharges(charges);
}

/** What was paid for the charges becomes the payers' credit. */
export function cancelCharges(scope: SchoolScope, chargeIds: readonly string[]): Promise<ChargeTotals> {
  return cancelMatchingCharges(scope, isAnyId('id', chargeIds), { isCancelledByWithdrawal: false });
}

function isAfterWithdrawal({ today }: SchoolScope, withdrawal: Withdrawal): RawBuilder<boolean> {
  const { childId, groupId, lastMonth = getMonth(today) } = withdrawal;
  return sql`(child_id = ${childId} and group_id = ${groupId} and month > ${`${lastMonth}-01`}) is true`;
}

/** Cancels the later months' charges. They are issued again if the child enrols again. */
export async function cancelChargesAfterWithdrawal(
  scope: SchoolScope,
  withdrawal: Withdrawal,
): Promise<void> {
  await cancelMatchingCharges(scope, isAfterWithdrawal(scope, withdrawal), {
    isCancelledByWithdrawal: true,
  });
}

/**
 * Cancels the group's monthly charges for months that are outside its dates and have no class.
 * As after a withdrawal, those months can be billed again if the dates are extended.
 */
export async function cancelChargesOutsideGroupDates(scope: SchoolScope, groupId: string): Promise<void> {
  const isOutsideDates = sql<boolean>`charges.id in (
    select c.id from charges c join groups g on g.id = c.group_id
    where g.id = ${groupId} and (c.month < date_trunc('month', g.first_date) or c.month > g.last_date)
      and not exists (
        select from classes
        where group_id = g.id and status <> 'cancelled' and date_trunc('month', date) = c.month))`;
  const { chargeCount, totalAmount } = await cancelMatchingCharges(scope, isOutsideDates, {
    isCancelledByWithdrawal: true,
  });
  if (chargeCount > 0) {
    await recordAuditEvent(scope, {
      action: 'charge_cancelled',
      groupId,
      amount: totalAmount,
      itemCount: chargeCount,
    });
  }
}

/** `remainingAmount` covers all of the child's charges except those of their other current groups. */
export function previewWithdrawalCharges(
  scope: SchoolScope,
  withdrawal: Withdrawal,
): Promise<WithdrawalCharges> {
  const isOfOtherCurrentGroup = sql`exists (
    select from active_enrolments(${scope.today}) e
    where e.child_id = charges.child_id and e.group_id = charges.group_id and e.group_id <> ${withdrawal.groupId})`;
  const charges = scope.db
    .selectFrom('charges')
    .select(['amount', 'paidAmount', isAfterWithdrawal(scope, withdrawal).as('isLater')])
    .where('childId', '=', withdrawal.childId)
    .where(sql<boolean>`not ${isOfOtherCurrentGroup}`)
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
