import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';

/** Keeps an existing note, because a guardian can write one without the school lock. */
export async function storeSafetyNotes(
  { db }: SchoolScope,
  notes: readonly { childId: string; text: string | null }[],
): Promise<void> {
  await sql`
    update children set safety_note = note.text
    from unnest(
      ${notes.map(({ childId }) => childId)}::uuid[], ${notes.map(({ text }) => text)}::text[]
    ) as note (child_id, text)
    where children.id = note.child_id and children.safety_note is null`.execute(db);
}
