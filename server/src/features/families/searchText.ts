import { field, type Infer, type personSearchInput } from '@attendance/contract';
import type { RawBuilder } from 'kysely';
import { matchesSearch } from '../../core/db/queryHelpers';

export type PersonSearch = Infer<typeof personSearchInput>;

/** A complete phone number is matched in its stored form, however it was typed. */
export function matchesGuardianSearch(search: string): RawBuilder<boolean> {
  const normalizedSearch = field.phone.isValidSync(search) ? field.phone.cast(search) : search;
  return matchesSearch('guardians.searchText', normalizedSearch);
}
