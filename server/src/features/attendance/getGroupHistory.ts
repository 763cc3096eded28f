import { calculatePercent, type AttendanceStatus, type GroupHistory } from '@attendance/contract';
import { sql } from 'kysely';
import type { MemberScope } from '../../core/access/memberScope';
import { definePrecompiledQuery } from '../../core/db/precompiledQuery';

interface HistoryPage {
  /** The number of latest classes to skip. */
  offset: number;
  classCount: number;
}

interface Counts {
  attendedCount: number;
  markedCount: number;
}

interface HistoryRow extends Counts {
  heldClassCount: number;
  classes: (Counts & { id: string; date: string; startTime: string })[];
  participants: (Counts & {
    childId: string;
    name: string;
    isGuest: boolean;
    /** With `statuses`, the child's records on the page. Column numbers start at 1. */
    columnNumbers: number[];
    statuses: AttendanceStatus[];
  })[];
}

function getPercent({ attendedCount, markedCount }: Counts): number | null {
  return calculatePercent(attendedCount, markedCount);
}

const COUNTS = sql`count(*) filter (where is_attended) as attended_count, count(is_attended) as marked_count`;

// The grid is built by grouping, not joining, so that its cost is linear whatever the planner estimates.
const queryHistory = definePrecompiledQuery(
  ({ db, now, today }, groupId: string, offset: number, classCount: number) =>
    sql<HistoryRow>`
    with held_classes as (
      select id, date, start_time, starts_at from classes
      where group_id = ${groupId} and date <= ${today} and status <> 'cancelled'
    ), page as (
      select * from held_classes order by starts_at desc, id desc limit ${classCount} offset ${offset}
    ), page_ids as (
      select array_agg(id order by starts_at, id) as ids from page
    ), records as (
      select child_id, status, is_attended, array_position((select ids from page_ids), class_id) as column_number
      from counted_attendance(${now}) where group_id = ${groupId}
    ), column_counts as materialized (
      select (select ids[column_number] from page_ids) as id, ${COUNTS}
      from records where column_number is not null group by column_number
    ), grid_columns as (
      select id, date, to_char(start_time, 'HH24:MI') as start_time, starts_at,
        coalesce(attended_count, 0) as attended_count, coalesce(marked_count, 0) as marked_count
      from page left join column_counts using (id)
    ), child_records as (
      select child_id, ${COUNTS},
        array_agg(column_number) filter (where column_number is not null) as column_numbers,
        array_agg(status::text) filter (where column_number is not null) as statuses
      from records group by child_id
    ), roster_children as (
      select child_id, bool_and(is_guest) as is_guest
      from class_rosters where class_id = any(array(select id from page)) group by child_id
    ), grid_cells as materialized (
      select child_id, is_guest is true as is_guest,
        coalesce(attended_count, 0) as attended_count, coalesce(marked_count, 0) as marked_count,
        coalesce(column_numbers, '{}') as column_numbers, coalesce(statuses, '{}') as statuses
      from roster_children full join child_records using (child_id)
      where is_guest is not null or column_numbers is not null
    ), grid_rows as materialized (
      select *, (select name from children where id = child_id) from grid_cells
    )
    select coalesce(sum(attended_count), 0) as attended_count, coalesce(sum(marked_count), 0) as marked_count,
      (select count(*) from held_classes) as held_class_count,
      (select coalesce(json_agg(c order by starts_at, id), '[]') from grid_columns c) as classes,
      (select coalesce(json_agg(r order by is_guest, name, r.child_id), '[]') from grid_rows r) as participants
    from child_records`.compile(db),
);

/** The participants are those on a roster of the page's classes, or with a record in one of them. */
export async function getGroupHistory(
  scope: MemberScope,
  group: { id: string; name: string },
  { offset, classCount }: HistoryPage,
): Promise<GroupHistory> {
  const [history] = (await queryHistory(scope, group.id, offset, classCount)) as [HistoryRow];
  return {
    groupName: group.name,
    percent: getPercent(history),
    hasEarlierClasses: history.heldClassCount > offset + classCount,
    classes: history.classes.map((heldClass) => ({ percent: getPercent(heldClass), ...heldClass })),
    participants: history.participants.map((row) => ({
      childId: row.childId,
      name: row.name,
      isGuest: row.isGuest,
      percent: getPercent(row),
      statuses: history.classes.map(
        (_class, index) => row.statuses[row.columnNumbers.indexOf(index + 1)] ?? null,
      ),
    })),
  };
}
