import { createIssue, type DayOffInput, type DayOffRange } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds, isAnyId } from '../../core/db/queryHelpers';
import { createValidationError } from '../../core/errors';
import { cancelClassesOnDaysOff, restoreClasses } from './cancelClasses';
import { IS_WITHIN_GROUP_DATES } from './classChecks';
import { isClassInRange, selectClassSummaries } from './classSummaries';
import { lockClasses } from './locks';
import type { DayOffRow } from './rows';
import { insertMissingOccurrences } from './seriesDates';

function isRoomAtLocation(locationId: string | null): RawBuilder<boolean> {
  return locationId ? sql`room_id in (select id from rooms where location_id = ${locationId})` : sql`true`;
}

function isClosedBy({ now }: SchoolScope, range: DayOffRange): RawBuilder<boolean> {
  return sql`(${isClassInRange(range)} and ${isRoomAtLocation(range.locationId)}
    and starts_at > ${now} and status <> 'cancelled')`;
}

export function countClosedClasses(scope: SchoolScope, range: DayOffRange): Promise<{ classCount: number }> {
  return scope.db
    .selectFrom('classes')
    .select((eb) => eb.fn.countAll<number>().as('classCount'))
    .where(isClosedBy(scope, range))
    .executeTakeFirstOrThrow();
}

/** Returns the ids of the classes that the days off cancelled. */
export async function insertDaysOff(scope: SchoolScope, daysOff: DayOffInput[]): Promise<string[]> {
  if (daysOff.some(({ lastDate }) => lastDate < scope.today)) {
    throw createValidationError('lastDate', createIssue('pastDate'));
  }
  const conditions = daysOff.map((dayOff) => isClosedBy(scope, dayOff));
  const classes = await lockClasses(scope, sql`(${sql.join(conditions, sql` or `)})`);
  await scope.db.insertInto('daysOff').values(daysOff).execute();
  return cancelClassesOnDaysOff(scope, getIds(classes));
}

async function restoreClassesOfDayOff(scope: SchoolScope, dayOffId: string): Promise<string[]> {
  const classes = await lockClasses(scope, sql`day_off_id = ${dayOffId}`);
  await sql`
    update classes set (day_off_id, cancellation_reason) = (
      select id, name from find_days_off(classes.room_id, classes.date) where id <> ${dayOffId} limit 1)
    where day_off_id = ${dayOffId}`.execute(scope.db);
  const reopenedClasses = await selectClassSummaries(scope)
    .where(isAnyId('classes.id', getIds(classes)))
    .where('classes.dayOffId', 'is', null)
    .where('classes.startsAt', '>', scope.now)
    .where('rooms.archivedAt', 'is', null)
    .where('groups.isActive', '=', true)
    .where(IS_WITHIN_GROUP_DATES)
    .execute();
  const reopenedIds = new Set(getIds(reopenedClasses));
  await restoreClasses(
    scope,
    classes.filter(({ id }) => reopenedIds.has(id)),
  );
  return [...reopenedIds];
}

/** Returns the ids of the classes that now take place: restored ones, and those that series had skipped. */
export async function removeDayOff(scope: SchoolScope, dayOff: DayOffRow): Promise<string[]> {
  const { db } = scope;
  const restoredIds = await restoreClassesOfDayOff(scope, dayOff.id);
  await db.deleteFrom('daysOff').where('id', '=', dayOff.id).execute();
  const seriesList = await db
    .selectFrom('classSeries')
    .innerJoin('groups', 'groups.id', 'classSeries.groupId')
    .innerJoin('rooms', 'rooms.id', 'classSeries.roomId')
    .select(['classSeries.id', 'groupId', 'roomId', 'weekday', 'startTime', 'endTime'])
    .select([
      sql<string>`greatest(class_series.first_date, groups.first_date)`.as('firstDate'),
      sql<string>`least(class_series.last_date, groups.last_date)`.as('lastDate'),
    ])
    .where('classSeries.firstDate', '<=', dayOff.lastDate)
    .where('classSeries.lastDate', '>=', dayOff.firstDate)
    .where('groups.isActive', '=', true)
    .where('rooms.archivedAt', 'is', null)
    .where(isRoomAtLocation(dayOff.locationId))
    .execute();
  return [...restoredIds, ...(await insertMissingOccurrences(scope, seriesList, dayOff))];
}
