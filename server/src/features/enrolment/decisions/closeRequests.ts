import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { isAnyId } from '../../../core/db/queryHelpers';
import { ApiError } from '../../../core/errors';
import { publishChange } from '../../notifications';
import type { RequestKey } from '../access';
import { changeOccupancy } from '../capacity/waitingList';
import { buildRejectedText } from '../notices/noticeTexts';
import { notifyApplicants } from '../notices/sendNotices';
import { isOpenRequest } from '../requests/expressions';
import { recordDecision } from './recordDecision';

async function closeRequests(
  scope: SchoolScope,
  condition: RawBuilder<boolean>,
  status: 'rejected' | 'withdrawn',
): Promise<(RequestKey & { childId: string | null })[]> {
  const requests = await scope.db
    .updateTable('enrolmentRequests')
    .set({ status, decidedAt: scope.now })
    .where(condition)
    .where(isOpenRequest)
    .returning(['id', 'groupId', 'childId'])
    .execute();
  publishChange(scope, 'enrolment', { childIds: requests.flatMap(({ childId }) => childId ?? []) });
  return requests;
}

/** Closing is idempotent, but a request that was approved concurrently throws 'request_closed'. */
async function assertNotApproved({ db }: SchoolScope, condition: RawBuilder<boolean>): Promise<void> {
  const request = await db
    .selectFrom('enrolmentRequests')
    .select('id')
    .where(condition)
    .where('status', '=', 'approved')
    .executeTakeFirst();
  if (request) {
    throw new ApiError('request_closed', `Request ${request.id} is already approved`);
  }
}

async function rejectMatchingRequests(
  scope: SchoolScope,
  condition: RawBuilder<boolean>,
  reason: string | null,
): Promise<void> {
  const requests = await closeRequests(scope, condition, 'rejected');
  const requestIds = requests.map(({ id }) => id);
  await notifyApplicants(scope, requestIds, (request) => buildRejectedText(request, reason));
  await recordDecision(scope, 'enrolment_rejected', requests);
}

export function rejectRequests(
  scope: SchoolScope,
  keys: readonly RequestKey[],
  reason: string | null,
): Promise<void> {
  const groupIds = keys.map(({ groupId }) => groupId);
  const requestIds = keys.map(({ id }) => id);
  return changeOccupancy(scope, groupIds, async () => {
    await assertNotApproved(scope, isAnyId('id', requestIds));
    await rejectMatchingRequests(scope, isAnyId('id', requestIds), reason);
  });
}

export function rejectOpenRequests(scope: SchoolScope, groupId: string): Promise<void> {
  return changeOccupancy(scope, [groupId], () =>
    rejectMatchingRequests(scope, sql`group_id = ${groupId}`, null),
  );
}

/** The applicant's own decision. An offer that the request held passes to the next child. */
export function cancelRequest(scope: SchoolScope, { id, groupId }: RequestKey): Promise<void> {
  return changeOccupancy(scope, [groupId], async () => {
    await assertNotApproved(scope, sql`id = ${id}`);
    const requests = await closeRequests(scope, sql`id = ${id}`, 'withdrawn');
    await recordDecision(scope, 'enrolment_request_cancelled', requests);
  });
}
