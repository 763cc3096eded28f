import type { DayOff, ScheduleRange } from '@attendance/contract';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { DB } from '../../core/db/schema.generated';

export function selectDaysOff({ db }: SchoolScope): SelectQueryBuilder<DB, 'daysOff', DayOff> {
  return db
    .selectFrom('daysOff')
    .select((eb) => [
      'id',
      'name',
      'firstDate',
      'lastDate',
      eb
        .selectFrom('locations')
        .select('locations.name')
        .whereRef('locations.id', '=', 'daysOff.locationId')
        .as('locationName'),
    ])
    .orderBy('firstDate')
    .orderBy('id');
}

/** Lists the days off in `range` that close the whole school or a location that `locationIds` selects. */
export function listDaysOffAtLocations(
  scope: SchoolScope,
  range: ScheduleRange,
  locationIds: Expression<unknown>,
): Promise<DayOff[]> {
  return selectDaysOff(scope)
    .where('lastDate', '>=', range.firstDate)
    .where('firstDate', '<=', range.lastDate)
    .where(sql<boolean>`(location_id is null or location_id in ${locationIds})`)
    .execute();
}
