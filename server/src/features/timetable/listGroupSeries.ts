import type { SeriesSummary } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { HAS_HISTORY } from './removeClasses';
import { SERIES_FINAL_DATE } from './seriesParts';

export function listGroupSeries({ db, now, today }: SchoolScope, groupId: string): Promise<SeriesSummary[]> {
  const seriesClasses = sql`classes where series_id = class_series.id`;
  const upcomingClasses = sql`${seriesClasses} and starts_at > ${now} and status <> 'cancelled'`;
  const nextClass = sql`${upcomingClasses} and not is_individually_edited order by starts_at limit 1`;
  return db
    .selectFrom('classSeries')
    .innerJoin('rooms', 'rooms.id', 'classSeries.roomId')
    .innerJoin('locations', 'locations.id', 'rooms.locationId')
    .select([
      'classSeries.id',
      'weekday',
      'startTime',
      'endTime',
      'firstDate',
      'lastDate',
      SERIES_FINAL_DATE.as('finalDate'),
      'roomId',
      'rooms.name as roomName',
      'locations.name as locationName',
      sql<number>`(select count(*) from ${upcomingClasses})`.as('upcomingClassCount'),
      sql<string | null>`(select id from ${nextClass})`.as('nextClassId'),
      sql<string | null>`(select date from ${nextClass})`.as('nextClassDate'),
      sql<boolean>`not exists (select from ${seriesClasses} and ${HAS_HISTORY})`.as('canDelete'),
    ])
    .where('groupId', '=', groupId)
    .where('lastDate', '>=', today)
    .orderBy('weekday')
    .orderBy('firstDate')
    .orderBy('startTime')
    .execute();
}
