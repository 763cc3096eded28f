import { addMonths, calculateDiscountedPrice, getMonth } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { selectActiveEnrolments } from '../../../core/db/queryHelpers';
import { cancelChargesAfterWithdrawal, issueMonthlyCharges } from '../../billing';
import type { EnrolmentKey } from '../access';

interface MoveBilling {
  /** YYYY-MM. The source's charges for later months pass to the target. */
  lastSourceMonth: string;
  /** YYYY-MM. The target is billed from this month; null sets no limit. */
  firstBilledMonth: string | null;
}

/**
 * The source bills `moveMonth` (YYYY-MM) if the child has a class in it there, or if it is the
 * current month and already has a charge. Otherwise the target bills it.
 */
export async function planMoveBilling(
  scope: SchoolScope,
  source: EnrolmentKey,
  moveMonth: string,
): Promise<MoveBilling> {
  const monthStart = `${moveMonth}-01`;
  const { hasCharge, hasClass, monthlyPrice, firstBilledMonth } = await scope.db
    .selectFrom('enrolments as e')
    .innerJoin('groups', 'groups.id', 'e.groupId')
    .select([
      'e.firstBilledMonth',
      'groups.monthlyPrice',
      sql<boolean>`exists (
        select from charges
        where child_id = e.child_id and group_id = e.group_id and month = ${monthStart} and cancelled_at is null
      )`.as('hasCharge'),
      sql<boolean>`exists (
        select from classes
        where group_id = e.group_id and status <> 'cancelled'
          and date between greatest(e.first_date, ${monthStart}) and e.last_date
      )`.as('hasClass'),
    ])
    .where('e.id', '=', source.id)
    .executeTakeFirstOrThrow();
  if (firstBilledMonth !== null && firstBilledMonth > monthStart) {
    return { lastSourceMonth: moveMonth, firstBilledMonth: getMonth(firstBilledMonth) };
  }
  if (!hasClass && monthStart > scope.today) {
    return { lastSourceMonth: addMonths(moveMonth, -1), firstBilledMonth: null };
  }
  const isBilledBySource = hasCharge || (hasClass && monthlyPrice > 0);
  return { lastSourceMonth: moveMonth, firstBilledMonth: isBilledBySource ? addMonths(moveMonth, 1) : null };
}

/** After a withdrawal, the source of a scheduled move no longer bills the later month of that move. */
export async function billMoveMonthToTarget({ db, today }: SchoolScope, sourceId: string): Promise<void> {
  await sql`
    update enrolments set first_billed_month = null
    where previous_enrolment_id = ${sourceId} and date_trunc('month', first_date) > ${today}::date
      and first_billed_month = date_trunc('month', first_date) + interval '1 month'`.execute(db);
}

/** Replaces the source's charges after `lastMonth` with those of the child's enrolment in the target group. */
export async function transferLaterCharges(
  scope: SchoolScope,
  { childId, groupId }: EnrolmentKey,
  targetGroupId: string,
  lastMonth: string,
): Promise<void> {
  const billedMonths = await scope.db
    .selectFrom('charges')
    .innerJoin(selectActiveEnrolments(scope.today).as('target'), 'target.childId', 'charges.childId')
    .innerJoin('groups', 'groups.id', 'target.groupId')
    .select(['groups.monthlyPrice', 'target.discountPercent', 'target.discountAmount'])
    .select(sql<string>`to_char(charges.month, 'YYYY-MM')`.as('month'))
    .where('charges.childId', '=', childId)
    .where('charges.groupId', '=', groupId)
    .where('charges.month', '>', `${lastMonth}-01`)
    .where('charges.cancelledAt', 'is', null)
    .where('target.groupId', '=', targetGroupId)
    .where(
      sql<boolean>`exists (
        select from classes
        where group_id = target.group_id and status <> 'cancelled' and date >= target.first_date
          and date_trunc('month', date) = charges.month)`,
    )
    .execute();
  await cancelChargesAfterWithdrawal(scope, { childId, groupId, lastMonth });
  await issueMonthlyCharges(
    scope,
    billedMonths.map(({ month, monthlyPrice, ...discount }) => {
      return {
        childId,
        groupId: targetGroupId,
        month,
        amount: calculateDiscountedPrice(monthlyPrice, discount),
      };
    }),
  );
}
