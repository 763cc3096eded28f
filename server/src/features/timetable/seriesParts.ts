import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { SeriesRow } from './rows';

// An edit of "this and following" splits a series into consecutive parts that share a root.

/** For queries on `class_series`: the last date of the series' last part. */
export const SERIES_FINAL_DATE = sql<string>`(
  select max(part.last_date) from class_series part
  where part.group_id = class_series.group_id
    and coalesce(part.root_id, part.id) = coalesce(class_series.root_id, class_series.id))`;

export function getRootId(series: SeriesRow): string {
  return series.rootId ?? series.id;
}

/** Lists all parts of the series that `series` belongs to, earliest first. */
export function listSeriesParts({ db }: SchoolScope, series: SeriesRow): Promise<SeriesRow[]> {
  return db
    .selectFrom('classSeries')
    .selectAll()
    .where('groupId', '=', series.groupId)
    .where(sql`coalesce(root_id, id)`, '=', getRootId(series))
    .orderBy('firstDate')
    .execute();
}
