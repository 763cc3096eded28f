import type { Absentee, Page } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { fetchPage } from '../../core/db/queryHelpers';
import { withRecentAttendance } from './recentAttendance';

const MIN_MISSED_COUNT = sql.lit(3);

/**
 * The enrolled children with at least three absences, reported or not, after the last date on which
 * they attended. Requires `withRecentAttendance`.
 */
export function selectAbsentees({
  today,
}: SchoolScope): RawBuilder<Pick<Absentee, 'childId' | 'missedCount' | 'firstMissedDate'>> {
  // IS TRUE makes the planner hash the candidates, however few rows it expects.
  return sql`(
    with candidates as (
      select child_id, array_agg(date) as missed_dates
      from (select date, unnest(missed_child_ids) as child_id from recent_attendance) absences
      group by child_id having count(*) >= ${MIN_MISSED_COUNT}
    ), last_presences as materialized (
      select child_id, max(date) as last_attended_date
      from (select date, unnest(attended_child_ids) as child_id from recent_attendance) presences
      where (child_id in (select child_id from candidates)) is true
      group by child_id
    )
    select child_id, count(*) as missed_count, min(missed_date) as first_missed_date
    from candidates left join last_presences using (child_id), unnest(missed_dates) as missed_date
    where missed_date > coalesce(last_attended_date, '-infinity')
    group by child_id
    having count(*) >= ${MIN_MISSED_COUNT}
      and (select count(*) from active_enrolments(${today}) where child_id = candidates.child_id) > 0
  )`;
}

export function listAbsentees(scope: SchoolScope, offset: number): Promise<Page<Absentee>> {
  const query = withRecentAttendance(scope)
    .selectFrom(selectAbsentees(scope).as('absentees'))
    .innerJoin('children', 'children.id', 'absentees.childId')
    .innerJoin('guardians', 'guardians.id', 'children.primaryGuardianId')
    .selectAll('absentees')
    .select([
      'children.name as childName',
      'guardians.name as guardianName',
      'guardians.phone',
      'guardians.email',
    ])
    .orderBy('absentees.missedCount', 'desc')
    .orderBy('children.name')
    .orderBy('children.id');
  return fetchPage(query, offset);
}
