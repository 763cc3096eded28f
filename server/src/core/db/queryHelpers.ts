import { LIMITS, type Page } from '@attendance/contract';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Enrolments } from './schema.generated';

/** Unlike `in`, this accepts an empty list and keeps one prepared statement for every list size. */
export function isAnyId(column: string, ids: readonly string[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** Matches when every word of `search` occurs in a `search_text` column, ignoring case and accents. */
export function matchesSearch(column: string, search: string): RawBuilder<boolean> {
  const patterns = search.split(' ').map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql<boolean>`${sql.ref(column)} like all (array(select normalize_search_text(unnest(${patterns}::text[]))))`;
}

/** A table expression for the enrolments that count against capacity on `today`. */
export function selectActiveEnrolments(today: string): RawBuilder<Selectable<Enrolments>> {
  return sql<Selectable<Enrolments>>`active_enrolments(${today}::date)`;
}

/** Executes one page of `query`, which must have a deterministic order. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  offset: number,
): Promise<Page<Row>> {
  const rows = (await query
    .limit(LIMITS.pageSize + 1)
    .offset(offset)
    .execute()) as Row[];
  return {
    items: rows.slice(0, LIMITS.pageSize),
    nextOffset: rows.length > LIMITS.pageSize ? offset + LIMITS.pageSize : null,
  };
}
