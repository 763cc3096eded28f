import type { GroupAttendance, Page } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { fetchPage } from '../../core/db/queryHelpers';
import { ATTENDANCE_COUNTS, getFigureFirstDate } from './recentAttendance';

export function listGroupAttendance(
  { db, now, today }: SchoolScope,
  offset: number,
): Promise<Page<GroupAttendance>> {
  const counts = sql<Omit<GroupAttendance, 'groupName'>>`(
    select group_id, ${ATTENDANCE_COUNTS} from counted_class_attendance(${now})
    where date between ${getFigureFirstDate(today)} and ${today}
    group by group_id
  )`;
  const query = db
    .selectFrom(counts.as('counts'))
    .innerJoin('groups', 'groups.id', 'counts.groupId')
    .selectAll('counts')
    .select('groups.name as groupName')
    .where('markedCount', '>', 0)
    .orderBy(sql`attended_count::real / marked_count`)
    .orderBy('groups.name')
    .orderBy('groups.id');
  return fetchPage(query, offset);
}
