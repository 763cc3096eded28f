import { addMonths, BILLING_MONTH_RANGE, calculateDiscountedPrice, getMonth } from '@attendance/contract';
import type { ChargeTotals, MonthlyBillingInput, MonthlyBillingPreview } from '@attendance/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { lockSchool } from '../../core/db/lockSchool';
import { FETCHED_ROW_COUNT, toPage } from '../../core/db/queryHelpers';
import type { DB } from '../../core/db/schema.generated';
import { ApiError } from '../../core/errors';
import { calculateDueDate, issueMonthlyCharges, runWithHashJoins } from '../billing';

interface BillableEnrolment {
  enrolmentId: string;
  childId: string;
  groupId: string;
  groupName: string;
  listPrice: number;
  discountPercent: number | null;
  discountAmount: number | null;
}

/** Selects one enrolment per child and group that has a class, a price and no charge in `month`. */
function selectBillableEnrolments(
  { db }: SchoolScope,
  { month, groupId }: MonthlyBillingInput,
): SelectQueryBuilder<DB, 'enrolments' | 'groups', BillableEnrolment> {
  const monthStart = `${month}-01`;
  const nextMonthStart = `${addMonths(month, 1)}-01`;
  const hasClass = sql<boolean>`exists (
    select from classes
    where classes.group_id = enrolments.group_id and classes.status <> 'cancelled'
      and classes.date >= ${monthStart} and classes.date < ${nextMonthStart}
      and classes.date between enrolments.first_date and coalesce(enrolments.last_date, 'infinity'))`;
  const hasCharge = sql<boolean>`exists (
    select from charges
    where charges.child_id = enrolments.child_id and charges.group_id = enrolments.group_id
      and charges.month = ${monthStart} and charges.kind = 'monthly' and not charges.is_cancelled_by_withdrawal)`;
  const isBilledByMoveTarget = sql<boolean>`exists (
    select from enrolments target
    where target.previous_enrolment_id = enrolments.id and target.child_id = enrolments.child_id
      and target.first_date <= coalesce(target.last_date, 'infinity')
      and exists (
        select from charges
        where charges.child_id = target.child_id and charges.group_id = target.group_id
          and charges.month = ${monthStart} and charges.cancelled_at is null))`;
  const hasPrice = sql<boolean>`monthly_price > coalesce(discount_amount, 0) and coalesce(discount_percent, 0) < 100`;
  const query = db
    .selectFrom('enrolments')
    .innerJoin('groups', 'groups.id', 'enrolments.groupId')
    .distinctOn(['enrolments.childId', 'enrolments.groupId'])
    .select([
      'enrolments.id as enrolmentId',
      'enrolments.childId',
      'enrolments.groupId',
      'groups.name as groupName',
      'groups.monthlyPrice as listPrice',
      'enrolments.discountPercent',
      'enrolments.discountAmount',
    ])
    .where((eb) => eb('firstBilledMonth', 'is', null).or('firstBilledMonth', '<=', monthStart))
    .where((eb) => eb.and([hasPrice, hasClass, eb.not(hasCharge), eb.not(isBilledByMoveTarget)]))
    .orderBy('enrolments.childId')
    .orderBy('enrolments.groupId')
    .orderBy('enrolments.firstDate', 'desc');
  return groupId ? query.where('enrolments.groupId', '=', groupId) : query;
}

const PRICE_COLUMNS = ['listPrice', 'discountPercent', 'discountAmount'] as const;
type PriceCount = Pick<BillableEnrolment, (typeof PRICE_COLUMNS)[number]> & { chargeCount: number };

function sumPlannedCharges(prices: PriceCount[]): ChargeTotals {
  const totals = { chargeCount: 0, totalAmount: 0 };
  for (const price of prices) {
    totals.chargeCount += price.chargeCount;
    totals.totalAmount += price.chargeCount * calculateDiscountedPrice(price.listPrice, price);
  }
  return totals;
}

/** The groups of `billable` that the page at `offset` touches, so that only their children are sorted. */
function selectPageGroups(offset: number): RawBuilder<{ groupId: string; firstIndex: number }> {
  return sql`(
    select group_id, first_index from (
      select group_id, sum(count(*)) over (order by group_name) as end_index,
        sum(count(*)) over (order by group_name) - sum(count(*)) over (partition by group_name) as first_index
      from billable group by group_id, group_name
    ) ranges
    where end_index > ${offset} and first_index < ${offset}::integer + ${FETCHED_ROW_COUNT})`;
}

export async function previewMonthlyBilling(
  scope: SchoolScope,
  input: MonthlyBillingInput & { offset: number },
): Promise<MonthlyBillingPreview> {
  const { month, groupId, offset } = input;
  const query = scope.db
    .with('billable', () => selectBillableEnrolments(scope, input))
    .with('pageGroups', () => selectPageGroups(offset))
    .selectNoFrom((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('billable')
          .selectAll()
          .select(sql<string>`(select name from children where id = child_id)`.as('childName'))
          .where('groupId', 'in', eb.selectFrom('pageGroups').select('groupId'))
          .orderBy('groupName')
          .orderBy('childName')
          .orderBy('enrolmentId')
          .limit(FETCHED_ROW_COUNT)
          .offset(sql<number>`(select ${offset} - min(first_index) from page_groups)`),
      ).as('rows'),
      jsonArrayFrom(
        eb
          .selectFrom('billable')
          .select([...PRICE_COLUMNS, sql<number>`count(*)`.as('chargeCount')])
          .groupBy(PRICE_COLUMNS),
      ).as('prices'),
    ]);
  const { rows, prices } = await runWithHashJoins(scope, () => query.executeTakeFirstOrThrow());
  const page = toPage(rows, offset);
  const chargeCount = sql<number>`(
    select count(*) from charges
    where listed_month = ${`${month}-01`} and kind = 'monthly' and not is_cancelled_by_withdrawal
      and group_id = coalesce(${groupId}, group_id))`;
  const { dueDay, existingChargeCount } = await scope.db
    .selectFrom('schools')
    .select(['dueDay', chargeCount.as('existingChargeCount')])
    .executeTakeFirstOrThrow();
  return {
    ...sumPlannedCharges(prices),
    items: page.items.map((item) => ({ ...item, amount: calculateDiscountedPrice(item.listPrice, item) })),
    nextOffset: page.nextOffset,
    dueDate: calculateDueDate(month, dueDay, scope.today),
    existingChargeCount,
  };
}

export async function runMonthlyBilling(
  scope: SchoolScope,
  input: MonthlyBillingInput,
): Promise<ChargeTotals> {
  const { month, groupId } = input;
  const currentMonth = getMonth(scope.today);
  if (
    month < addMonths(currentMonth, -BILLING_MONTH_RANGE) ||
    month > addMonths(currentMonth, BILLING_MONTH_RANGE)
  ) {
    throw new ApiError(
      'billing_month_out_of_range',
      `Month ${month} is more than ${BILLING_MONTH_RANGE} months from ${currentMonth}`,
    );
  }
  // Locking before the read keeps a concurrent withdrawal from missing a charge issued here.
  await lockSchool(scope);
  const enrolments = await runWithHashJoins(scope, () => selectBillableEnrolments(scope, input).execute());
  const issued = await issueMonthlyCharges(
    scope,
    enrolments.map((enrolment) => ({
      ...enrolment,
      month,
      amount: calculateDiscountedPrice(enrolment.listPrice, enrolment),
    })),
  );
  if (issued.chargeCount > 0) {
    await recordAuditEvent(scope, {
      action: 'monthly_billing_run',
      groupId,
      amount: issued.totalAmount,
      itemCount: issued.chargeCount,
    });
  }
  return issued;
}
