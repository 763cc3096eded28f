import { addMonths, type ApiResult, type Balance, type MonthTotals } from '@attendance/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { SchoolScope } from '../../../core/access/schoolScope';
import type { DB } from '../../../core/db/schema.generated';
import { toInstant } from '../../../core/timeZone';
import {
  isGuardianCharge,
  isOpenCharge,
  isOverdueCharge,
  isSucceededPayment,
  sumAmounts,
  unpaidAmount,
} from '../ledger/expressions';

const paymentAmount = sql.ref<number>('payments.amount');

/** A query with exactly one row, for embedding in a larger statement. */
export function selectGuardianBalance(
  { db, today }: SchoolScope,
  guardianId: string,
): SelectQueryBuilder<DB, 'charges', Balance> {
  const creditAmount = sql`coalesce((select amount from guardian_credits where guardian_id = ${guardianId}), 0)`;
  const pendingAmount = sql<number>`(
    select ${sumAmounts(paymentAmount)} from payments where guardian_id = ${guardianId} and status = 'pending')`;
  return db
    .selectFrom('charges')
    .select([
      sql<number>`${creditAmount} - ${sumAmounts(unpaidAmount)}`.as('balance'),
      sumAmounts(unpaidAmount).as('dueAmount'),
      sumAmounts(unpaidAmount, isOverdueCharge(today)).as('overdueAmount'),
      sql<string | null>`min(due_date)`.as('firstDueDate'),
      pendingAmount.as('pendingAmount'),
    ])
    .where(isGuardianCharge(guardianId))
    .where(isOpenCharge);
}

export function getGuardianBalance(scope: SchoolScope, guardianId: string): Promise<Balance> {
  return selectGuardianBalance(scope, guardianId).executeTakeFirstOrThrow();
}

/** Matches the payments of `month` (YYYY-MM) in the school's time zone. */
export function isPaymentInMonth({ school }: SchoolScope, month: string): RawBuilder<boolean> {
  const startsAt = toInstant(`${month}-01`, '00:00', school.timeZone);
  const endsAt = toInstant(`${addMonths(month, 1)}-01`, '00:00', school.timeZone);
  return sql`(payments.listed_at >= ${startsAt} and payments.listed_at < ${endsAt})`;
}

function isRevenueOfMonth(scope: SchoolScope, month: string): RawBuilder<boolean> {
  return sql`${isSucceededPayment} and payments.method <> 'opening_balance' and ${isPaymentInMonth(scope, month)}`;
}

/** A scalar subquery: the payments of `month` (YYYY-MM) less its refunds, without opening balances. */
export function selectRevenue(scope: SchoolScope, month: string): RawBuilder<number> {
  return sql`(select ${sumAmounts(paymentAmount)} from payments where ${isRevenueOfMonth(scope, month)})`;
}

/** A scalar subquery: the unpaid remainders of the school's overdue charges. */
export function selectArrearsTotal({ today }: SchoolScope): RawBuilder<number> {
  return sql`(select ${sumAmounts(unpaidAmount)} from charges where ${isOverdueCharge(today)})`;
}

export async function getMonthTotals(scope: SchoolScope, month: string): Promise<MonthTotals> {
  const chargeTotals = await scope.db
    .selectFrom('charges')
    .select([sumAmounts(sql.ref('amount')).as('chargedAmount'), sumAmounts(unpaidAmount).as('unpaidAmount')])
    .where('listedMonth', '=', `${month}-01`)
    .where('cancelledAt', 'is', null)
    .executeTakeFirstOrThrow();
  const paymentTotals = await scope.db
    .selectFrom('payments')
    .select([
      sumAmounts(paymentAmount).as('revenue'),
      sumAmounts(paymentAmount, sql`is_sandbox`).as('sandboxRevenue'),
      jsonBuildObject({
        online: sumAmounts(paymentAmount, sql`method = 'online'`),
        transfer: sumAmounts(paymentAmount, sql`method = 'transfer'`),
        cash: sumAmounts(paymentAmount, sql`method = 'cash'`),
      }).as('revenueByMethod'),
    ])
    .where(isRevenueOfMonth(scope, month))
    .executeTakeFirstOrThrow();
  return { ...chargeTotals, ...paymentTotals };
}

export function getBillingAlerts({ db }: SchoolScope): Promise<ApiResult<'getBillingAlerts'>> {
  return db
    .selectFrom('schools')
    .select([
      sql<number>`(select count(*) from payments where flag is not null)`.as('flaggedCount'),
      sql<boolean>`account_number is not null`.as('hasAccountNumber'),
    ])
    .executeTakeFirstOrThrow();
}
