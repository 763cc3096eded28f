import type { Clash, ClashDetails, ClashOverride } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';
import { selectClassSummaries } from './classSummaries';

const MAX_LISTED_CLASHES = 3;

/** For queries that join `classes` with `groups`. */
export const IS_WITHIN_GROUP_DATES = sql<boolean>`
  (classes.date between groups.first_date and coalesce(groups.last_date, classes.date))`;

/** Runs after the write; a refusal rolls it back. */
export async function assertNoClashes(
  { db }: SchoolScope,
  classIds: readonly string[],
  kinds: Clash['kind'][] = ['room', 'teacher', 'dayOff'],
): Promise<void> {
  const { rows } = await sql<Clash>`
    select clash.*, c.date
    from classes c
    join groups g on g.id = c.group_id
    join lateral (
      select * from (
        select resource.kind, resource.name, other_group.name as group_name, other.start_time, other.end_time
        from classes other
        join groups other_group on other_group.id = other.group_id
        join lateral (
          select 'room' as kind, name from rooms where id = c.room_id and id = other.room_id
          union all
          select 'teacher', user_name from memberships m
          where m.id = coalesce(c.substitute_teacher_id, g.teacher_id)
            and m.id = coalesce(other.substitute_teacher_id, other_group.teacher_id)
        ) resource on true
        where other.date = c.date and other.id <> c.id and other.status <> 'cancelled'
          and other.starts_at < c.ends_at and c.starts_at < other.ends_at
          and (other.room_id = c.room_id
            or coalesce(other.substitute_teacher_id, other_group.teacher_id)
              = coalesce(c.substitute_teacher_id, g.teacher_id))
        union all
        select 'dayOff', name, g.name, c.start_time, c.end_time from find_days_off(c.room_id, c.date)
      ) candidate
      where kind = any(${kinds}::text[])
      order by kind limit 1
    ) clash on true
    where ${isAnyId('c.id', classIds)} and c.status <> 'cancelled'
    order by c.starts_at`.execute(db);
  if (rows.length > 0) {
    const details: ClashDetails = { clashes: rows.slice(0, MAX_LISTED_CLASHES), clashCount: rows.length };
    throw new ApiError('class_clash', `Clashing classes: ${rows.length}; set allowsClashes to override`, {
      details,
    });
  }
}

/** Checks classes that were just added, moved or restored. A refusal rolls the write back. */
export async function assertClassesCanBeHeld(
  scope: SchoolScope,
  classIds: readonly string[],
  { allowsClashes }: ClashOverride,
): Promise<void> {
  const classes = await selectClassSummaries(scope)
    .select(['groups.isActive', 'rooms.archivedAt', IS_WITHIN_GROUP_DATES.as('isWithinGroupDates')])
    .where(isAnyId('classes.id', classIds))
    .where('classes.status', '!=', 'cancelled')
    .execute();
  for (const { groupId, roomId, date, isActive, archivedAt, isWithinGroupDates } of classes) {
    if (!isActive) {
      throw new ApiError('class_group_archived', `Group ${groupId} is archived`);
    }
    if (archivedAt) {
      throw new ApiError('class_room_archived', `Room ${roomId} is archived`);
    }
    if (!isWithinGroupDates) {
      throw new ApiError(
        'class_outside_group_dates',
        `Date ${date} is outside the dates of group ${groupId}`,
      );
    }
  }
  if (!allowsClashes) {
    await assertNoClashes(scope, classIds);
  }
}
