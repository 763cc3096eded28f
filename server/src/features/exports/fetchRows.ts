import { MAX_EXPORT_ROW_COUNT } from '@attendance/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { ApiError } from '../../core/errors';
import { runWithHashJoins } from '../billing';

const BATCH_SIZE = 2000;

/** Reads `query` through a cursor, so that decoding a large result does not block other requests. */
export async function fetchRows<Schema, Table extends keyof Schema, Row>(
  scope: SchoolScope,
  query: SelectQueryBuilder<Schema, Table, Row>,
): Promise<Row[]> {
  const { db } = scope;
  await runWithHashJoins(scope, () => sql`declare export_rows no scroll cursor for ${query}`.execute(db));
  const rows: Row[] = [];
  let batch: Row[];
  do {
    batch = (await sql<Row>`fetch ${sql.lit(BATCH_SIZE)} from export_rows`.execute(db)).rows;
    rows.push(...batch);
    if (rows.length > MAX_EXPORT_ROW_COUNT) {
      const details = { max: MAX_EXPORT_ROW_COUNT };
      throw new ApiError('export_too_large', `The export has more than ${details.max} rows`, { details });
    }
  } while (batch.length === BATCH_SIZE);
  await sql`close export_rows`.execute(db);
  return rows;
}
