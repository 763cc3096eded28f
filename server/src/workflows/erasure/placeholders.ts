import type { Language } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';

const DELETED_ACCOUNT_NAMES: Record<Language, string> = { pl: 'Konto usunięte', en: 'Deleted account' };
const ID_SUFFIX_LENGTH = 4;

/** In the language of the school in scope. */
export const erasedText: RawBuilder<string> = sql`(
  select case language when 'pl' then 'Dane usunięte' else 'Data erased' end from schools)`;

/** The start of the row's id tells erased people apart in lists. */
export const erasedName: RawBuilder<string> = sql`${erasedText} || ' #' || left(id::text, ${ID_SUFFIX_LENGTH})`;

export function buildDeletedUserColumns(
  userId: string,
  language: Language,
  now: Date,
): { email: string; displayName: string; phone: null; deletedAt: Date } {
  return {
    // Not a valid address, so nobody can register it or sign in with it.
    email: `deleted:${userId}`,
    displayName: `${DELETED_ACCOUNT_NAMES[language]} #${userId.slice(0, ID_SUFFIX_LENGTH)}`,
    phone: null,
    deletedAt: now,
  };
}
