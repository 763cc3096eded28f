import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds, isAnyId } from '../../core/db/queryHelpers';
import { isUpcomingSlot, moveClasses, planMoveToWeeklySlot } from './moveClasses';
import type { ClassRow } from './rows';

/** Returns the ids of the classes that were not already cancelled. */
export async function cancelClasses(
  { db }: SchoolScope,
  classIds: readonly string[],
  cause: { cancellationReason: string | null } | { isCancelledBySeriesEnd: true },
): Promise<string[]> {
  const cancelledClasses = await db
    .updateTable('classes')
    .set({ status: 'cancelled', ...cause })
    .where(isAnyId('id', classIds))
    .where('status', '!=', 'cancelled')
    .returning('id')
    .execute();
  return getIds(cancelledClasses);
}

/** Cancels those of `classIds` that fall on a day off, and returns their ids. */
export async function cancelClassesOnDaysOff(
  { db }: SchoolScope,
  classIds: readonly string[],
): Promise<string[]> {
  const daysOff = sql`find_days_off(classes.room_id, classes.date)`;
  const { rows } = await sql<{ id: string }>`
    update classes set status = 'cancelled',
      (day_off_id, cancellation_reason) = (select id, name from ${daysOff} order by first_date limit 1)
    where ${isAnyId('id', classIds)} and status <> 'cancelled' and exists (select from ${daysOff})
    returning id`.execute(db);
  return getIds(rows);
}

/** If its series was moved while a class was cancelled, the class returns at the series' new time. */
export async function restoreClasses(scope: SchoolScope, classes: ClassRow[]): Promise<void> {
  const { db, now } = scope;
  await db
    .updateTable('classes')
    .set({
      status: sql`case when is_individually_edited or original_date is not null
        then 'changed' else 'scheduled' end::class_status`,
      cancellationReason: null,
      dayOffId: null,
      isCancelledBySeriesEnd: false,
    })
    .where(isAnyId('id', getIds(classes)))
    .execute();

  const regularClasses = classes.filter((current) => !current.isIndividuallyEdited && current.startsAt > now);
  const seriesIds = regularClasses.flatMap(({ seriesId }) => seriesId ?? []);
  const seriesList = await db.selectFrom('classSeries').selectAll().where(isAnyId('id', seriesIds)).execute();
  const moves = regularClasses.flatMap((current) => {
    const series = seriesList.find(({ id }) => id === current.seriesId);
    return series ? planMoveToWeeklySlot(current, series) : [];
  });
  const upcomingMoves = moves.filter(({ slot }) => isUpcomingSlot(scope, slot));
  await moveClasses(scope, upcomingMoves, { isIndividualEdit: false });
}
