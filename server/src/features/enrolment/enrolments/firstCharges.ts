import { addMonths, calculateDiscountedPrice, getMonth } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { createValidationError } from '../../../core/errors';
import { issueMonthlyCharges, type MonthlyChargeDraft } from '../../billing';
import type { NewEnrolment } from './enrolmentDraft';
import type { EnrolmentPlan } from './planEnrolments';

const MAX_DEFERRED_MONTH_COUNT = 3;

/** The months that a first charge can be issued for. */
export function listFirstChargeMonths({ firstDate, firstMonth, groupLastDate }: EnrolmentPlan): string[] {
  const lastMonth = addMonths(firstMonth, MAX_DEFERRED_MONTH_COUNT);
  const months = [];
  for (let month = getMonth(firstDate); month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months.filter((month) => month <= firstMonth || !groupLastDate || month <= getMonth(groupLastDate));
}

/** A first charge for a later month also exempts the months before it from the monthly run. */
export function getFirstBilledMonth({
  firstCharge,
  firstMonth,
  firstBilledMonth,
}: NewEnrolment): string | null {
  return firstCharge?.month && firstCharge.month > firstMonth
    ? firstCharge.month
    : (firstBilledMonth ?? null);
}

function calculateMonthlyAmount({
  monthlyPrice,
  discountPercent = null,
  discountAmount = null,
}: NewEnrolment): number {
  return calculateDiscountedPrice(monthlyPrice, { discountPercent, discountAmount });
}

function buildFirstCharge(enrolment: NewEnrolment): MonthlyChargeDraft | null {
  const { childId, groupId, firstCharge, firstMonth, firstBilledMonth } = enrolment;
  const month = firstCharge?.month ?? firstMonth;
  if (firstBilledMonth && month < firstBilledMonth) {
    return null;
  }
  if (!listFirstChargeMonths(enrolment).includes(month)) {
    throw createValidationError('month');
  }
  return { childId, groupId, month, amount: firstCharge?.amount ?? calculateMonthlyAmount(enrolment) };
}

/** Lists the charges that an earlier withdrawal cancelled, for months in which the child has a class again. */
async function listReissuedCharges(
  { db }: SchoolScope,
  enrolments: NewEnrolment[],
): Promise<MonthlyChargeDraft[]> {
  const records = enrolments.map((enrolment) => ({
    ...enrolment,
    amount: calculateMonthlyAmount(enrolment),
    earliestMonth: getFirstBilledMonth(enrolment) ?? enrolment.firstMonth,
  }));
  const { rows } = await sql<MonthlyChargeDraft>`
    select distinct charges.child_id, charges.group_id, to_char(charges.month, 'YYYY-MM') as month, e.amount
    from json_to_recordset(${JSON.stringify(records)}) as e (
      "childId" uuid, "groupId" uuid, "firstDate" date, "earliestMonth" text, amount integer)
    join charges on charges.child_id = e."childId" and charges.group_id = e."groupId"
    where charges.is_cancelled_by_withdrawal and charges.month >= to_date(e."earliestMonth", 'YYYY-MM')
      and exists (
        select from classes
        where group_id = e."groupId" and status <> 'cancelled' and date >= e."firstDate"
          and date_trunc('month', date) = charges.month)`.execute(db);
  return rows;
}

export async function issueFirstCharges(scope: SchoolScope, enrolments: NewEnrolment[]): Promise<void> {
  const chargedEnrolments = enrolments.filter(({ firstCharge }) => firstCharge !== null);
  const firstCharges = chargedEnrolments.map(buildFirstCharge).filter((charge) => charge !== null);
  // The first charges go first, because the ledger skips a month that already has a charge.
  for (const charges of [firstCharges, await listReissuedCharges(scope, chargedEnrolments)]) {
    if (charges.length > 0) {
      await issueMonthlyCharges(scope, charges);
    }
  }
}
