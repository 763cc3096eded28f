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
    with absences as (
      select unnest(missed_child_ids) as child_id, date from recent_attendance
    ), candidates as (
      select child_id from absences group by child_id having count(*) >= ${MIN_MISSED_COUNT}
    ), candidate_records as (
      select child_id, date, max(date) filter (where is_attended) over (partition by child_id) as last_attended_date
      from (
        select child_id, date, false as is_attended from absences
        union all
        select unnest(attended_child_ids), date, true from recent_attendance
      ) records
      where (child_id in (select child_id from candidates)) is true
    )
    select child_id, count(*) as missed_count, min(date) as first_missed_date
    from candidate_records
    where date > coalesce(last_attended_date, '-infinity')
    group by child_id
    having count(*) >= ${MIN_MISSED_COUNT}
      and (select count(*) from active_enrolments(${today}) where child_id = candidate_records.child_id) > 0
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
