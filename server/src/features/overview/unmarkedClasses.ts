import { addDays, type Page } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { fetchPage } from '../../core/db/queryHelpers';
import { selectClassSummaries, type ClassSummaryRow } from '../timetable';

const LOOKBACK_DAY_COUNT = 14;

/** Matches a recent class that ended without a staff mark, although a child was expected. */
export function isUnmarkedClass({ now, today }: SchoolScope): RawBuilder<boolean> {
  const dateRange = sql`${addDays(today, -LOOKBACK_DAY_COUNT)} and ${today}`;
  // CASE makes the roster check run only for the few classes without a mark.
  return sql`(
    classes.date between ${dateRange}
    and classes.ends_at <= ${now}
    and classes.status <> 'cancelled'
    and case
      when classes.id in (
        select class_id from attendance_summaries
        where date between ${dateRange} and cardinality(attended_child_ids) + cardinality(absent_child_ids) > 0
      ) then false
      else (
        select count(*) > 0 from class_rosters
        where class_id = classes.id and child_id not in (select child_id from attendance where class_id = classes.id)
      )
    end
  )`;
}

export function listUnmarkedClasses(scope: SchoolScope, offset: number): Promise<Page<ClassSummaryRow>> {
  const query = selectClassSummaries(scope)
    .where(sql<boolean>`classes.id = any(array(select id from classes where ${isUnmarkedClass(scope)}))`)
    .orderBy('classes.startsAt', 'desc')
    .orderBy('classes.id');
  return fetchPage(query, offset);
}
