import { addDays, countDaysBetween, createIssue, getWeekStart, MAX_SERIES_DAYS } from '@attendance/contract';
import type { ScheduleRange } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds, isAnyId } from '../../core/db/queryHelpers';
import { createValidationError } from '../../core/errors';
import { restoreClasses } from './cancelClasses';
import { insertClasses, listOccurrences, type SeriesPattern } from './insertClasses';
import { lockClasses } from './locks';
import { getSeriesWeekStart, isUpcomingSlot } from './moveClasses';
import type { SeriesRow } from './rows';

/** Inserts the upcoming occurrences in `range` whose week has no class of their series. */
export async function insertMissingOccurrences(
  scope: SchoolScope,
  seriesList: SeriesPattern[],
  range: ScheduleRange,
): Promise<string[]> {
  const existingClasses = await scope.db
    .selectFrom('classes')
    .select(['seriesId', 'date', 'originalDate'])
    .where(isAnyId('seriesId', getIds(seriesList)))
    .where(
      sql<boolean>`coalesce(original_date, date)
      between ${getWeekStart(range.firstDate)} and ${addDays(range.lastDate, 6)}`,
    )
    .execute();
  const plannedWeeks = new Set(existingClasses.map((row) => `${row.seriesId} ${getSeriesWeekStart(row)}`));
  const missingOccurrences = seriesList
    .flatMap(listOccurrences)
    .filter(({ date }) => date >= range.firstDate && date <= range.lastDate)
    .filter(({ seriesId, date }) => !plannedWeeks.has(`${seriesId} ${getWeekStart(date)}`))
    .filter((occurrence) => isUpcomingSlot(scope, occurrence));
  return insertClasses(scope, missingOccurrences);
}

export function assertValidSeriesEnd({ today }: SchoolScope, series: SeriesRow, lastDate: string): void {
  if (lastDate < today) {
    throw createValidationError('lastDate', createIssue('pastDate'));
  }
  if (lastDate < series.firstDate) {
    throw createValidationError('lastDate', createIssue('endAfterStart'));
  }
  if (countDaysBetween(series.firstDate > today ? series.firstDate : today, lastDate) > MAX_SERIES_DAYS) {
    throw createValidationError('lastDate', createIssue('dateRangeTooLong', { max: MAX_SERIES_DAYS }));
  }
}

/** Returns the ids of the added classes, with those that an earlier end had cancelled. */
export async function extendSeries(
  scope: SchoolScope,
  series: SeriesRow,
  lastDate: string,
): Promise<string[]> {
  await scope.db.updateTable('classSeries').set({ lastDate }).where('id', '=', series.id).execute();
  const endedClasses = await lockClasses(
    scope,
    sql`series_id = ${series.id} and is_cancelled_by_series_end and starts_at > ${scope.now}
      and date <= ${lastDate} and not exists (select from find_days_off(classes.room_id, classes.date))`,
  );
  await restoreClasses(scope, endedClasses);
  const addedRange = { firstDate: addDays(series.lastDate, 1), lastDate };
  const addedIds = await insertMissingOccurrences(scope, [{ ...series, lastDate }], addedRange);
  return [...getIds(endedClasses), ...addedIds];
}

/** Ends series on `lastDate` at the latest, and deletes those that would start after it. */
export async function truncateSeries(
  { db }: SchoolScope,
  seriesList: SeriesRow[],
  lastDate: string,
): Promise<void> {
  const emptyIds = getIds(seriesList.filter(({ firstDate }) => firstDate > lastDate));
  // Cancelled classes of a deleted part pass to the last remaining part, so that extending it restores them.
  await sql`
    update classes set series_id = (
      select part.id from class_series part, class_series deleted
      where deleted.id = classes.series_id and part.group_id = classes.group_id and part.first_date <= ${lastDate}
        and coalesce(part.root_id, part.id) = coalesce(deleted.root_id, deleted.id)
      order by part.first_date desc limit 1)
    where ${isAnyId('seriesId', emptyIds)}`.execute(db);
  await db.deleteFrom('classSeries').where(isAnyId('id', emptyIds)).execute();
  await db
    .updateTable('classSeries')
    .set({ lastDate })
    .where(isAnyId('id', getIds(seriesList)))
    .where('lastDate', '>', lastDate)
    .execute();
}
