import type { FirstChargePreview } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { listFirstChargeMonths } from './firstCharges';
import { assertNotPastFirstDate, planEnrolment, type EnrolmentTarget } from './planEnrolments';

export async function previewFirstCharge(
  scope: SchoolScope,
  target: EnrolmentTarget,
): Promise<FirstChargePreview> {
  const { childId, groupId } = target;
  assertNotPastFirstDate(scope, target.firstDate);
  const plan = await planEnrolment(scope, target);
  const { rows: months } = await sql<FirstChargePreview['months'][number]>`
    select option.month, count(c.id) as class_count,
      count(c.id) filter (where c.date >= ${plan.firstDate}) as remaining_class_count,
      exists (
        select from charges
        where child_id = ${childId} and group_id = ${groupId} and not is_cancelled_by_withdrawal
          and to_char(charges.month, 'YYYY-MM') = option.month
      ) as is_charged
    from unnest(${listFirstChargeMonths(plan)}::text[]) as option (month)
    left join classes c
      on c.group_id = ${groupId} and c.status <> 'cancelled' and to_char(c.date, 'YYYY-MM') = option.month
    group by option.month
    order by option.month`.execute(scope.db);
  return { ...plan, months };
}
