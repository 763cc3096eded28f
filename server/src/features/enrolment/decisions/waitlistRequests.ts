import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { isAnyId } from '../../../core/db/queryHelpers';
import type { RequestKey } from '../access';
import { changeOccupancy } from '../capacity/waitingList';
import { buildWaitlistedText } from '../notices/noticeTexts';
import { notifyApplicants } from '../notices/sendNotices';
import { recordDecision } from './recordDecision';

/** Appends the pending requests among `keys` to their waiting lists, so that nobody loses a position. */
export async function waitlistRequests(scope: SchoolScope, keys: readonly RequestKey[]): Promise<void> {
  const groupIds = keys.map(({ groupId }) => groupId);
  const requestIds = keys.map(({ id }) => id);
  // A separate step, so that the place of a continuing child is not offered back to that child.
  await changeOccupancy(scope, groupIds, () =>
    scope.db
      .updateTable('enrolmentRequests')
      .set({ isContinuation: false })
      .where(isAnyId('id', requestIds))
      .execute(),
  );
  await changeOccupancy(scope, groupIds, async () => {
    const { rows } = await sql<RequestKey & { childId: string | null }>`
      with appended as materialized (
        select id, nextval('enrolment_requests_sequence_number_seq') as next_number
        from enrolment_requests where ${isAnyId('id', requestIds)} and status = 'pending'
        order by sequence_number
      )
      update enrolment_requests r set status = 'waitlist', sequence_number = appended.next_number
      from appended where r.id = appended.id
      returning r.id, r.group_id, r.child_id`.execute(scope.db);
    const waitlistedIds = rows.map(({ id }) => id);
    await notifyApplicants(scope, waitlistedIds, buildWaitlistedText);
    await recordDecision(scope, 'enrolment_waitlisted', rows);
  });
}
