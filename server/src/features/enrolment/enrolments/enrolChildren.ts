import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { ApiError } from '../../../core/errors';
import { requireOpenGroup, type OccupancyByGroupId } from '../capacity/occupancy';
import { changeOccupancy } from '../capacity/waitingList';
import type { EnrolmentDraft, NewEnrolment } from './enrolmentDraft';
import { getFirstBilledMonth, issueFirstCharges } from './firstCharges';
import { assertEnrollable, planEnrolments } from './planEnrolments';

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

/** Closes the children's open requests. An enrolment without a discount takes that of its request. */
async function storeEnrolments({ db, now }: SchoolScope, enrolments: NewEnrolment[]): Promise<void> {
  const rows = enrolments.map((enrolment) => ({
    ...enrolment,
    firstBilledMonth: getFirstBilledMonth(enrolment),
  }));
  await sql`
    with created as (
      insert into enrolments (child_id, group_id, first_date, discount_percent, discount_amount,
        previous_enrolment_id, first_billed_month, created_at)
      select "childId", "groupId", "firstDate",
        coalesce("discountPercent", request.discount_percent), coalesce("discountAmount", request.discount_amount),
        "previousEnrolmentId", to_date("firstBilledMonth", 'YYYY-MM'), ${now}
      from json_to_recordset(${JSON.stringify(rows)}) as draft (
        "childId" uuid, "groupId" uuid, "firstDate" date, "discountPercent" integer, "discountAmount" integer,
        "previousEnrolmentId" uuid, "firstBilledMonth" text)
      left join enrolment_requests request
        on request.child_id = "childId" and request.group_id = "groupId" and request.status in ('pending', 'waitlist')
          and "discountPercent" is null and "discountAmount" is null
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
  enrolments.forEach(assertEnrollable);

  await storeEnrolments(scope, enrolments);
  await issueFirstCharges(scope, enrolments);
  return enrolments;
}

/** Unlike the bulk form, this refuses a child who is already in the group. */
export async function createEnrolment(
  scope: SchoolScope,
  occupancies: OccupancyByGroupId,
  draft: EnrolmentDraft,
): Promise<NewEnrolment> {
  const [enrolment] = await createEnrolments(scope, occupancies, [draft]);
  if (!enrolment) {
    throw new ApiError('already_enrolled', `Child ${draft.childId} is already in group ${draft.groupId}`);
  }
  return enrolment;
}

/**
 * Enrols children and closes their open requests for those groups. It skips a child who is already
 * in the group, and throws `group_full` unless all the others fit. Returns the new enrolments.
 * For children who may have booked make-ups, call `reconcileChildAttendance` afterwards.
 */
export function enrolChildren(
  scope: SchoolScope,
  drafts: readonly EnrolmentDraft[],
): Promise<NewEnrolment[]> {
  const groupIds = drafts.map(({ groupId }) => groupId);
  return changeOccupancy(scope, groupIds, (occupancies) => createEnrolments(scope, occupancies, drafts));
}
