import type { GroupSummary, WeeklyTime } from '@attendance/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { DB } from '../../core/db/schema.generated';

/** The series of the group's next week of classes, so that a later change of time is not listed twice. */
function selectWeeklyTimes(today: string): RawBuilder<WeeklyTime[]> {
  return sql`(
    select coalesce(json_agg(weekly_time order by weekday, start_time), '[]')
    from (
      select distinct series.weekday,
        to_char(series.start_time, 'HH24:MI') as start_time, to_char(series.end_time, 'HH24:MI') as end_time,
        rooms.name as room_name, locations.name as location_name, locations.address
      from (
        select *, min(first_date) over () as earliest_date
        from class_series where group_id = groups.id and last_date >= ${today}
      ) series
      join rooms on rooms.id = series.room_id
      join locations on locations.id = rooms.location_id
      where series.first_date < greatest(series.earliest_date, ${today}) + 7
    ) weekly_time
  )`;
}

/** Counts the group's `active_enrolments`, without that function's lookup of the group for each of them. */
export function selectEnrolledCount(today: string): RawBuilder<number> {
  return sql`(case when groups.last_date < ${today} then 0 else (
    select count(*)::integer from enrolments e
    where e.group_id = groups.id and e.withdrawn_at is null and (e.last_date is null or e.last_date >= ${today})
  ) end)`;
}

/** Selects from `groups`, archived ones included. Callers add their own filter and order. */
export function selectGroupSummaries({
  db,
  today,
}: SchoolScope): SelectQueryBuilder<DB, 'groups', GroupSummary> {
  return db.selectFrom('groups').select([
    'groups.id',
    'groups.name',
    'groups.category',
    'groups.capacity',
    'groups.monthlyPrice',
    'groups.makeupWindowDays',
    'groups.firstDate',
    'groups.lastDate',
    'groups.isActive',
    'groups.teacherId',
    sql<string | null>`(select user_name from memberships where id = groups.teacher_id)`.as('teacherName'),
    selectWeeklyTimes(today).as('weeklyTimes'),
    selectEnrolledCount(today).as('enrolledCount'),
    sql<number>`(
      select count(*)::integer from enrolment_requests where group_id = groups.id and status = 'waitlist'
    )`.as('waitingCount'),
  ]);
}
