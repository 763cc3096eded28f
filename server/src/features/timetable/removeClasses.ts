import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';
import { cancelClasses } from './cancelClasses';

export const HAS_HISTORY = sql<boolean>`(
  exists (select from attendance where class_id = classes.id)
  or exists (select from makeups where missed_class_id = classes.id)
  or exists (select from makeups where target_class_id = classes.id))`;

/** Such a class is cancelled instead of deleted, so that it stays in guardians' schedules. */
function isUpcomingWithRoster(now: Date): RawBuilder<boolean> {
  return sql`(classes.ends_at > ${now} and exists (select from class_rosters where class_id = classes.id))`;
}

export function isClassDeletable(now: Date): RawBuilder<boolean> {
  return sql`not (${HAS_HISTORY} or ${isUpcomingWithRoster(now)})`;
}

export async function assertClassDeletable({ db, now }: SchoolScope, classId: string): Promise<void> {
  const query = db.selectFrom('classes').select('id').where('id', '=', classId).where(isClassDeletable(now));
  if (!(await query.executeTakeFirst())) {
    throw new ApiError('class_not_deletable', `Class ${classId} has a roster, attendance or make-ups`);
  }
}

export async function assertSeriesDeletable({ db }: SchoolScope, seriesId: string): Promise<void> {
  const query = db.selectFrom('classes').select('id').where('seriesId', '=', seriesId).where(HAS_HISTORY);
  if (await query.limit(1).executeTakeFirst()) {
    throw new ApiError('series_has_history', `Series ${seriesId} has classes with attendance or make-ups`);
  }
}

/**
 * Deletes the locked classes `classIds`, except `retainedIds`, those with history and cancelled
 * upcoming ones with a roster. Returns the ids of the classes that it cancelled instead.
 */
export async function deleteOrCancelClasses(
  scope: SchoolScope,
  classIds: readonly string[],
  retainedIds: readonly string[],
): Promise<string[]> {
  const { db, now } = scope;
  const isRetained = sql`${isAnyId('id', retainedIds)} or ${HAS_HISTORY}
    or (status = 'cancelled' and ${isUpcomingWithRoster(now)})`;
  await db
    .deleteFrom('classes')
    .where(isAnyId('id', classIds))
    .where(sql<boolean>`not (${isRetained})`)
    .execute();
  // Deleting a day off later must not restore the retained classes.
  await db.updateTable('classes').set({ dayOffId: null }).where(isAnyId('id', classIds)).execute();
  return cancelClasses(scope, classIds, { isCancelledBySeriesEnd: true });
}
