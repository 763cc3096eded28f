import { calculatePercent, type AttendanceStatus, type GroupHistory } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';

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
    statuses: (AttendanceStatus | null)[];
  })[];
}

function addPercent<Item extends Counts>(item: Item): Item & { percent: number | null } {
  return { ...item, percent: calculatePercent(item.attendedCount, item.markedCount) };
}

/** The participants are those on a roster of the page's classes, or with a record in one of them. */
export async function getGroupHistory(
  { db, now, today }: SchoolScope,
  group: { id: string; name: string },
  { offset, classCount }: HistoryPage,
): Promise<GroupHistory> {
  const counts = sql`count(*) filter (where is_attended) as attended_count, count(is_attended) as marked_count`;
  const { rows } = await sql<HistoryRow>`
    with held_classes as (
      select id, date, start_time, starts_at from classes
      where group_id = ${group.id} and date <= ${today} and status <> 'cancelled'
    ), page as (
      select * from held_classes order by starts_at desc, id desc limit ${classCount} offset ${offset}
    ), records as (
      select * from counted_attendance(${now}) where group_id = ${group.id}
    ), page_records as (
      select * from records where class_id in (select id from page)
    ), page_children as (
      select child_id, bool_and(is_guest) as is_guest
      from (
        select child_id, is_guest from class_rosters where class_id = any(array(select id from page))
        union all
        select child_id, null from page_records
      ) listed
      group by child_id
    ), grid_columns as (
      select page.id, page.date, to_char(page.start_time, 'HH24:MI') as start_time, page.starts_at, ${counts}
      from page left join page_records r on r.class_id = page.id
      group by page.id, page.date, page.start_time, page.starts_at
    ), grid_cells as (
      select p.child_id, coalesce(p.is_guest, false) as is_guest,
        json_agg(r.status order by page.starts_at, page.id) as statuses
      from page_children p cross join page
      left join page_records r on r.class_id = page.id and r.child_id = p.child_id
      group by p.child_id, p.is_guest
    ), child_counts as materialized (
      select child_id, ${counts} from records group by child_id
    ), grid_rows as (
      select grid_cells.*, (select name from children where id = child_id),
        coalesce(attended_count, 0) as attended_count, coalesce(marked_count, 0) as marked_count
      from grid_cells left join child_counts using (child_id)
    )
    select ${counts},
      (select count(*) from held_classes) as held_class_count,
      (select coalesce(json_agg(c order by starts_at, id), '[]') from grid_columns c) as classes,
      (select coalesce(json_agg(r order by is_guest, name, r.child_id), '[]') from grid_rows r) as participants
    from records`.execute(db);
  const [history] = rows as [HistoryRow];
  return {
    groupName: group.name,
    percent: addPercent(history).percent,
    hasEarlierClasses: history.heldClassCount > offset + classCount,
    classes: history.classes.map(addPercent),
    participants: history.participants.map(addPercent),
  };
}
