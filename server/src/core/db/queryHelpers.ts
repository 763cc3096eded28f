import { LIMITS, type Page } from '@attendance/contract';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Enrolments } from './schema.generated';

// The extra row shows whether another page follows.
export const FETCHED_ROW_COUNT = sql.lit(LIMITS.pageSize + 1);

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

/** `rows` are up to FETCHED_ROW_COUNT rows from `offset`. */
export function toPage<Row>(rows: Row[], offset: number): Page<Row> {
  return {
    items: rows.slice(0, LIMITS.pageSize),
    nextOffset: rows.length > LIMITS.pageSize ? offset + LIMITS.pageSize : null,
  };
}

/** Executes one page of `query`, which must have a deterministic order. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  offset: number,
): Promise<Page<Row>> {
  return toPage((await query.limit(FETCHED_ROW_COUNT).offset(offset).execute()) as Row[], offset);
}

/**
 * Like `fetchPage`, for a long list with subqueries among its columns, which OFFSET would run for
 * every skipped row. `idColumn` must identify a row of `query`.
 */
export async function fetchPageByIds<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  idColumn: string,
  offset: number,
): Promise<Page<Row>> {
  const id = sql.ref(idColumn);
  const pageIds = query.clearSelect().select(id.as('id')).limit(FETCHED_ROW_COUNT).offset(offset);
  const pageQuery = query.clearWhere().where(sql<boolean>`${id} = any(array${pageIds})`);
  return toPage((await pageQuery.execute()) as Row[], offset);
}

export function getIds(rows: readonly { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}
