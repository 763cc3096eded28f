import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import type { RequestKey } from '../access';
import { changeOccupancy } from '../capacity/waitingList';
import { buildWaitlistedText } from '../notices/noticeTexts';
import { notifyApplicants } from '../notices/sendNotices';
import { recordDecision } from './recordDecision';

/** Appends the pending requests among `keys` to their waiting lists, so that nobody loses a position. */
export function waitlistRequests(scope: SchoolScope, keys: readonly RequestKey[]): Promise<void> {
  const groupIds = keys.map(({ groupId }) => groupId);
  return changeOccupancy(scope, groupIds, async () => {
    const { rows } = await sql<RequestKey & { childId: string | null }>`
      with appended as materialized (
        select id, nextval('enrolment_requests_sequence_number_seq') as next_number
        from enrolment_requests where id = any(${keys.map(({ id }) => id)}::uuid[]) and status = 'pending'
        order by sequence_number
      )
      update enrolment_requests r set status = 'waitlist', sequence_number = appended.next_number
      from appended where r.id = appended.id
      returning r.id, r.group_id, r.child_id`.execute(scope.db);
    const requestIds = rows.map(({ id }) => id);
    await notifyApplicants(scope, requestIds, buildWaitlistedText);
    await recordDecision(scope, 'enrolment_waitlisted', rows);
  });
}
