import {
  isOpenRequestStatus,
  type ApprovalInput,
  type BulkApproval,
  type DiscountInput,
} from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { isAnyId } from '../../../core/db/queryHelpers';
import type { RequestStatus } from '../../../core/db/schema.generated';
import { ApiError, requireFound } from '../../../core/errors';
import { inviteGuardians, listUninvitedGuardianIds } from '../../invitations';
import type { RequestKey } from '../access';
import { changeOccupancy } from '../capacity/waitingList';
import type { OccupancyByGroupId } from '../capacity/occupancy';
import { createEnrolments } from '../enrolments/enrolChildren';
import { assertNotPastFirstDate, findEnrolmentError, planEnrolments } from '../enrolments/planEnrolments';
import { buildEnrolledText } from '../notices/noticeTexts';
import { notifyApplicants } from '../notices/sendNotices';
import { isPendingContinuation } from '../requests/expressions';
import { createApplicants } from './createApplicants';
import { selectChildMatches } from './matches';
import { recordDecision } from './recordDecision';

interface Request extends RequestKey, DiscountInput {
  status: RequestStatus;
  childId: string | null;
  isLikelyDuplicate: boolean;
}

type ApprovalOptions = Partial<Omit<ApprovalInput, 'childId'>>;

/** Returns the requests in the order in which they get places. */
function loadRequests({ db, today }: SchoolScope, keys: readonly RequestKey[]): Promise<Request[]> {
  const requestIds = keys.map(({ id }) => id);
  return db
    .selectFrom('enrolmentRequests')
    .select(['id', 'groupId', 'status', 'childId', 'discountPercent', 'discountAmount'])
    .select(sql<boolean>`json_array_length(${selectChildMatches(today)}) > 0`.as('isLikelyDuplicate'))
    .where(isAnyId('id', requestIds))
    .orderBy(sql`${isPendingContinuation} desc, status = 'waitlist' desc, sequence_number`)
    .execute();
}

/** Leaves a valid invitation alone, because resending it would void its link. */
async function invitePrimaryGuardians(
  scope: SchoolScope,
  childIds: string[],
  newGuardianIds: string[],
): Promise<void> {
  const uninvitedIds = [...newGuardianIds, ...(await listUninvitedGuardianIds(scope))];
  const children = await scope.db
    .selectFrom('children')
    .select('primaryGuardianId')
    .where(isAnyId('id', childIds))
    .where(isAnyId('primaryGuardianId', uninvitedIds))
    .execute();
  await inviteGuardians(
    scope,
    children.map((child) => child.primaryGuardianId),
  );
}

/** Returns the id of each request's child. */
async function admitApplicants(
  scope: SchoolScope,
  occupancies: OccupancyByGroupId,
  requests: Request[],
  { guardianId = null, firstDate, ...firstCharge }: ApprovalOptions = {},
): Promise<string[]> {
  const visitorRequestIds = requests.filter(({ childId }) => childId === null).map(({ id }) => id);
  const { childIdByRequestId, newGuardianIds } = await createApplicants(scope, visitorRequestIds, guardianId);
  const drafts = requests.map((request) => {
    return {
      ...request,
      childId: requireFound(request.childId ?? childIdByRequestId.get(request.id), 'Child'),
      firstDate,
      firstCharge,
    };
  });
  const requestIds = drafts.map(({ id }) => id);
  const childIds = drafts.map(({ childId }) => childId);

  await sql`
    update enrolment_requests set status = 'approved', decided_at = ${scope.now}, child_id = approval.child_id
    from unnest(${requestIds}::uuid[], ${childIds}::uuid[]) as approval (id, child_id)
    where enrolment_requests.id = approval.id`.execute(scope.db);
  const enrolments = await createEnrolments(scope, occupancies, drafts);

  await notifyApplicants(scope, requestIds, (request) => {
    const enrolment = enrolments.find(
      ({ childId, groupId }) => childId === request.childId && groupId === request.groupId,
    );
    return buildEnrolledText(request, enrolment);
  });
  await invitePrimaryGuardians(scope, childIds, newGuardianIds);
  await recordDecision(scope, 'enrolment_created', enrolments);
  return childIds;
}

/** Returns the child's id in a list, which is empty if the request was already approved. */
export function approveRequest(
  scope: SchoolScope,
  key: RequestKey,
  { childId, ...options }: ApprovalInput,
): Promise<string[]> {
  return changeOccupancy(scope, [key.groupId], async (occupancies) => {
    const request = requireFound((await loadRequests(scope, [key]))[0], 'Request');
    if (request.status === 'approved') {
      return [];
    }
    if (!isOpenRequestStatus(request.status)) {
      throw new ApiError('request_closed', `Request ${key.id} has the status "${request.status}"`);
    }
    assertNotPastFirstDate(scope, options.firstDate);
    return admitApplicants(
      scope,
      occupancies,
      [{ ...request, childId: request.childId ?? childId }],
      options,
    );
  });
}

function filterWithinCapacity(occupancies: OccupancyByGroupId, requests: Request[]): Request[] {
  return [...occupancies.values()]
    .filter((group) => group.isOpen && group.freeCount > 0)
    .flatMap((group) => requests.filter(({ groupId }) => groupId === group.id).slice(0, group.freeCount));
}

export function approveRequests(
  scope: SchoolScope,
  keys: readonly RequestKey[],
): Promise<Omit<BulkApproval, 'uninvitedCount'> & { childIds: string[] }> {
  const groupIds = keys.map(({ groupId }) => groupId);
  return changeOccupancy(scope, groupIds, async (occupancies) => {
    const openRequests = (await loadRequests(scope, keys)).filter(({ status }) =>
      isOpenRequestStatus(status),
    );
    const candidates = await planEnrolments(
      scope,
      openRequests.filter((request) => !request.isLikelyDuplicate),
    );
    const enrollableRequests = candidates.filter((plan) => findEnrolmentError(plan) === null);
    const childIds = await admitApplicants(
      scope,
      occupancies,
      filterWithinCapacity(occupancies, enrollableRequests),
    );
    return {
      childIds,
      approvedCount: childIds.length,
      refusedCount: candidates.length - childIds.length,
      duplicateCount: openRequests.length - candidates.length,
    };
  });
}
