import { sql } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';

/**
 * Serializes the school's ledger writes until the transaction ends. To prevent deadlocks, take it
 * after group and class locks, and before locking a charge or payment row.
 */
export async function lockLedger({ db, school }: SchoolScope): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`ledger:${school.id}`}, 0))`.execute(db);
}
