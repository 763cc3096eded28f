import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { ApiError, requireFound } from '../../../core/errors';
import { selectEnrolledCount } from '../../groups';
import { isPendingContinuation } from '../requests/expressions';

export interface GroupOccupancy {
  id: string;
  name: string;
  isOpen: boolean;
  /** The capacity minus the active enrolments. */
  freeCount: number;
  pendingCount: number;
  /** The pending requests of children who continue from the previous season. */
  continuingCount: number;
  waitingCount: number;
  /** The waiting requests that hold an offer. */
  offerCount: number;
}

export type OccupancyByGroupId = ReadonlyMap<string, GroupOccupancy>;

/** A group takes enrolments until it is archived or its last date passes. */
export function isOpenGroup(today: string): RawBuilder<boolean> {
  return sql`(groups.is_active and (groups.last_date is null or groups.last_date >= ${today}))`;
}

export async function loadOccupancies(
  { db, today }: SchoolScope,
  groupIds: readonly string[],
): Promise<OccupancyByGroupId> {
  const { rows } = await sql<GroupOccupancy>`
    select groups.id, groups.name, ${isOpenGroup(today)} as is_open, requests.*,
      capacity - ${selectEnrolledCount(today)} as free_count
    from groups, lateral (
      select count(*) filter (where status = 'pending') as pending_count,
        count(*) filter (where ${isPendingContinuation}) as continuing_count,
        count(*) filter (where status = 'waitlist') as waiting_count,
        count(offered_at) as offer_count
      from enrolment_requests where group_id = groups.id and status in ('pending', 'waitlist')
    ) requests
    where groups.id = any(${groupIds}::uuid[])`.execute(db);
  return new Map(rows.map((row) => [row.id, row]));
}

/** The free places that are left for a new applicant after the continuing and waiting children. */
export function countAvailablePlaces({ freeCount, continuingCount, waitingCount }: GroupOccupancy): number {
  return Math.max(0, freeCount - continuingCount - waitingCount);
}

export function requireOpenGroup(occupancies: OccupancyByGroupId, groupId: string): GroupOccupancy {
  const group = requireFound(occupancies.get(groupId), 'Group');
  if (!group.isOpen) {
    throw new ApiError('group_closed', `Group ${groupId} is archived or has ended`);
  }
  return group;
}
