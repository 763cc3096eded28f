import { addMonths, type Balance } from '@attendance/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { DB } from '../../core/db/schema.generated';
import { toInstant } from '../../core/timeZone';
import { isOpenCharge, isSucceededPayment, unpaidAmount } from './ledger/expressions';
import { selectGuardianCharges } from './ledger/guardianCharges';

/** A query with exactly one row, for embedding in a larger statement. */
export function selectGuardianBalance(
  scope: SchoolScope,
  guardianId: string,
): SelectQueryBuilder<DB, 'charges', Balance> {
  const dueAmount = sql<number>`coalesce(sum(${unpaidAmount}), 0)`;
  const creditAmount = sql`coalesce((select amount from guardian_credits where guardian_id = ${guardianId}), 0)`;
  const overdueAmount = sql<number>`coalesce(sum(${unpaidAmount}) filter (where due_date < ${scope.today}), 0)`;
  const pendingAmount = sql<number>`(
    select coalesce(sum(amount), 0) from payments where guardian_id = ${guardianId} and status = 'pending')`;
  return selectGuardianCharges(scope, guardianId)
    .select([
      sql<number>`${creditAmount} - ${dueAmount}`.as('balance'),
      dueAmount.as('dueAmount'),
      overdueAmount.as('overdueAmount'),
      sql<string | null>`min(due_date)`.as('firstDueDate'),
      pendingAmount.as('pendingAmount'),
    ])
    .where(isOpenCharge);
}

export function getGuardianBalance(scope: SchoolScope, guardianId: string): Promise<Balance> {
  return selectGuardianBalance(scope, guardianId).executeTakeFirstOrThrow();
}

/** Matches when the timestamp in `column` is within `month` (YYYY-MM) in the school's time zone. */
export function isInMonth({ school }: SchoolScope, column: string, month: string): RawBuilder<boolean> {
  const startsAt = toInstant(`${month}-01`, '00:00', school.timeZone);
  const endsAt = toInstant(`${addMonths(month, 1)}-01`, '00:00', school.timeZone);
  return sql`(${sql.ref(column)} >= ${startsAt} and ${sql.ref(column)} < ${endsAt})`;
}

/** A scalar subquery: the payments of `month` (YYYY-MM) less its refunds, without opening balances. */
export function selectRevenue(scope: SchoolScope, month: string): RawBuilder<number> {
  return sql`(
    select coalesce(sum(amount), 0) from payments
    where ${isSucceededPayment} and method <> 'opening_balance' and ${isInMonth(scope, 'paidAt', month)})`;
}

/** A scalar subquery: the unpaid remainders of the school's overdue charges. */
export function selectArrearsTotal({ today }: SchoolScope): RawBuilder<number> {
  return sql`(select coalesce(sum(${unpaidAmount}), 0) from charges where ${isOpenCharge} and due_date < ${today})`;
}
