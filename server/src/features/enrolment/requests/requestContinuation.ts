import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { changeOccupancy } from '../capacity/waitingList';

/**
 * Adds a pending request to each new group for every child who stays in its source group to the
 * end. The request keeps the standing discount. Returns the number of requests.
 */
export function requestContinuation(
  scope: SchoolScope,
  copies: readonly { sourceGroupId: string; groupId: string }[],
): Promise<number> {
  const groupIds = copies.map(({ groupId }) => groupId);
  return changeOccupancy(scope, groupIds, async () => {
    const { numAffectedRows } = await sql`
      insert into enrolment_requests
        (group_id, child_id, discount_percent, discount_amount, is_continuation, status, created_at)
      select copy."groupId", e.child_id, e.discount_percent, e.discount_amount, true, 'pending', ${scope.now}
      from json_to_recordset(${JSON.stringify(copies)}) as copy ("sourceGroupId" uuid, "groupId" uuid)
      join groups on groups.id = copy."groupId"
      join enrolments e on e.group_id = copy."sourceGroupId" and e.last_date is null
      join children on children.id = e.child_id and children.archived_at is null
      order by groups.name, groups.id, children.name`.execute(scope.db);
    return Number(numAffectedRows);
  });
}
