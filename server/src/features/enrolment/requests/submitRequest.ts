import { MAX_OPEN_REQUESTS_PER_GROUP, type RequestState } from '@attendance/contract';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { MemberScope } from '../../../core/access/memberScope';
import type { SchoolScope } from '../../../core/access/schoolScope';
import type { EnrolmentRequests } from '../../../core/db/schema.generated';
import { ApiError } from '../../../core/errors';
import { countAvailablePlaces, requireOpenGroup } from '../capacity/occupancy';
import { changeOccupancy } from '../capacity/waitingList';
import { assertEnrollable, planEnrolment } from '../enrolments/planEnrolments';
import { isOpenRequest, waitingListPosition } from './expressions';

type RequestValues = Omit<Insertable<EnrolmentRequests>, 'status' | 'createdAt'>;

interface SubmittedRequest extends RequestState {
  id: string;
  isRepeat: boolean;
}

/** Queues a request, unless the group has an open one that matches `isSameApplicant`. */
export function submitRequest(
  scope: SchoolScope,
  values: RequestValues,
  isSameApplicant: RawBuilder<boolean>,
): Promise<SubmittedRequest> {
  const { db, now, school } = scope;
  if (school.isTrialExpired) {
    throw new ApiError('enrolment_closed', 'New requests are disabled because the trial has expired');
  }
  return changeOccupancy(scope, [values.groupId], async (occupancies) => {
    const occupancy = requireOpenGroup(occupancies, values.groupId);
    const { pendingCount, waitingCount } = occupancy;
    const existingRequest = await db
      .selectFrom('enrolmentRequests')
      .select(['id', 'status', waitingListPosition.as('position')])
      .$narrowType<{ status: RequestState['status'] }>()
      .where('groupId', '=', values.groupId)
      .where(isOpenRequest)
      .where(isSameApplicant)
      .executeTakeFirst();
    if (existingRequest) {
      return { ...existingRequest, isRepeat: true };
    }
    if (pendingCount + waitingCount >= MAX_OPEN_REQUESTS_PER_GROUP) {
      throw new ApiError(
        'too_many_open_requests',
        `A group has at most ${MAX_OPEN_REQUESTS_PER_GROUP} open requests`,
      );
    }

    const state: RequestState =
      countAvailablePlaces(occupancy) > 0
        ? { status: 'pending', position: null }
        : { status: 'waitlist', position: waitingCount + 1 };
    const { id } = await db
      .insertInto('enrolmentRequests')
      .values({ ...values, status: state.status, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    return { ...state, id, isRepeat: false };
  });
}

export async function submitMemberRequest(
  scope: MemberScope,
  childId: string,
  groupId: string,
): Promise<RequestState> {
  const values = { childId, groupId, requestedByUserId: scope.member.userId };
  const request = await submitRequest(scope, values, sql`child_id = ${childId}`);
  // Checked after submitRequest has locked the school, so that a concurrent placement is visible.
  assertEnrollable(await planEnrolment(scope, { childId, groupId }));
  return request;
}
