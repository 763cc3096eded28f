import { addMonths, calculateDiscountedPrice, getMonth } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { ApiError, createValidationError } from '../../../core/errors';
import { issueMonthlyCharges, type MonthlyChargeDraft } from '../../billing';
import { requireOpenGroup, type OccupancyByGroupId } from '../capacity/occupancy';
import { changeOccupancy } from '../capacity/waitingList';
import { planEnrolments, type EnrolmentPlan } from './planEnrolments';

const MAX_DEFERRED_MONTH_COUNT = 3;

export interface EnrolmentDraft {
  childId: string;
  groupId: string;
  firstDate?: string | null;
  discountPercent?: number | null;
  discountAmount?: number | null;
  /** Null issues no charge. The defaults are the month of the first class and the discounted price. */
  firstCharge: { month?: string | null; amount?: number | null } | null;
  previousEnrolmentId?: string;
  /** YYYY-MM. The monthly run skips earlier months. */
  firstBilledMonth?: string | null;
}

export type NewEnrolment = EnrolmentDraft & EnrolmentPlan;

/** The months that a first charge can be issued for. */
export function listFirstChargeMonths({ firstDate, firstMonth, groupLastDate }: EnrolmentPlan): string[] {
  const lastMonth = addMonths(firstMonth, MAX_DEFERRED_MONTH_COUNT);
  const months = [];
  for (let month = getMonth(firstDate); month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months.filter((month) => month <= firstMonth || !groupLastDate || month <= getMonth(groupLastDate));
}

export function calculateMonthlyAmount(enrolment: NewEnrolment): number {
  const { monthlyPrice, discountPercent = null, discountAmount = null } = enrolment;
  return calculateDiscountedPrice(monthlyPrice, { discountPercent, discountAmount });
}

function assertEnrolmentAllowed(enrolment: NewEnrolment): void {
  const { childId, firstDate, groupLastDate, firstCharge } = enrolment;
  if (enrolment.isChildArchived) {
    throw new ApiError('archived_child_not_enrollable', `Child ${childId} is archived`);
  }
  if (groupLastDate !== null && firstDate > groupLastDate) {
    throw new ApiError('group_closed', `firstDate ${firstDate} is after the group's last date`);
  }
  if (firstCharge?.month && !listFirstChargeMonths(enrolment).includes(firstCharge.month)) {
    throw createValidationError('month');
  }
}

function assertCapacity(occupancies: OccupancyByGroupId, enrolments: NewEnrolment[]): void {
  const countByGroupId = new Map<string, number>();
  for (const { groupId } of enrolments) {
    const { name, freeCount } = requireOpenGroup(occupancies, groupId);
    const count = (countByGroupId.get(groupId) ?? 0) + 1;
    if (count > freeCount) {
      throw new ApiError('group_full', `Group ${groupId} has ${freeCount} free places`, {
        details: { name },
      });
    }
    countByGroupId.set(groupId, count);
  }
}

/** A first charge for a later month also exempts the months before it from the monthly run. */
function getFirstBilledMonth({ firstCharge, firstMonth, firstBilledMonth }: NewEnrolment): string | null {
  return firstCharge?.month && firstCharge.month > firstMonth
    ? firstCharge.month
    : (firstBilledMonth ?? null);
}

function buildFirstCharge(enrolment: NewEnrolment): MonthlyChargeDraft {
  const { childId, groupId, firstCharge, firstMonth } = enrolment;
  const amount = firstCharge?.amount ?? calculateMonthlyAmount(enrolment);
  return { childId, groupId, month: firstCharge?.month ?? firstMonth, amount };
}

async function storeEnrolments({ db, now }: SchoolScope, enrolments: NewEnrolment[]): Promise<void> {
  const rows = enrolments.map((enrolment) => ({
    ...enrolment,
    firstBilledMonth: getFirstBilledMonth(enrolment),
  }));
  await sql`
    with created as (
      insert into enrolments (child_id, group_id, first_date, discount_percent, discount_amount,
        previous_enrolment_id, first_billed_month, created_at)
      select "childId", "groupId", "firstDate", "discountPercent", "discountAmount",
        "previousEnrolmentId", to_date("firstBilledMonth", 'YYYY-MM'), ${now}
      from json_to_recordset(${JSON.stringify(rows)}) as draft (
        "childId" uuid, "groupId" uuid, "firstDate" date, "discountPercent" integer, "discountAmount" integer,
        "previousEnrolmentId" uuid, "firstBilledMonth" text)
      returning child_id, group_id
    )
    update enrolment_requests set status = 'approved', decided_at = ${now}
    where (child_id, group_id) in (select * from created) and status in ('pending', 'waitlist')`.execute(db);
}

/** The body of `enrolChildren`, for callers that are already inside `changeOccupancy`. */
export async function createEnrolments(
  scope: SchoolScope,
  occupancies: OccupancyByGroupId,
  drafts: readonly EnrolmentDraft[],
): Promise<NewEnrolment[]> {
  const uniqueDrafts = new Map(drafts.map((draft) => [draft.childId + draft.groupId, draft]));
  const plans = await planEnrolments(scope, [...uniqueDrafts.values()]);
  const enrolments = plans.filter((plan) => !plan.isAlreadyEnrolled);
  assertCapacity(occupancies, enrolments);
  enrolments.forEach(assertEnrolmentAllowed);

  await storeEnrolments(scope, enrolments);
  const charges = enrolments.filter(({ firstCharge }) => firstCharge !== null).map(buildFirstCharge);
  if (charges.length > 0) {
    await issueMonthlyCharges(scope, charges);
  }
  return enrolments;
}

/**
 * Enrols children and closes their open requests for those groups. It skips a child who is already
 * in the group, and throws `group_full` unless all the others fit. Returns the new enrolments.
 */
export function enrolChildren(
  scope: SchoolScope,
  drafts: readonly EnrolmentDraft[],
): Promise<NewEnrolment[]> {
  const groupIds = drafts.map(({ groupId }) => groupId);
  return changeOccupancy(scope, groupIds, (occupancies) => createEnrolments(scope, occupancies, drafts));
}
