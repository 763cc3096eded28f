import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';

/** Deletes the queued mail that is addressed to one of `values`, and their copies in stored responses. */
export async function deleteTemporaryCopies(
  { db }: SchoolScope,
  values: readonly (string | null)[],
): Promise<void> {
  await sql`delete from outgoing_mail where recipient = any(${values}::text[])`.execute(db);
  await sql`select erase_from_stored_responses(${values}::text[])`.execute(db);
}
