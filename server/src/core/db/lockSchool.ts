import type { Database } from './database';

/**
 * Serializes the school's writes that read before they write, until the transaction ends. It is
 * re-entrant, and precedes every other lock and every read that the write depends on.
 * Any update of `schools` takes the same lock. Inserts that refer to the school do not wait for it.
 */
export async function lockSchool({ db, school }: { db: Database; school: { id: string } }): Promise<void> {
  await db.selectFrom('schools').select('id').where('id', '=', school.id).forNoKeyUpdate().execute();
}
