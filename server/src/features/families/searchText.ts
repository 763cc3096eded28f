import { field } from '@attendance/contract';
import type { RawBuilder } from 'kysely';
import { matchesSearch } from '../../core/db/queryHelpers';

/** A complete phone number is matched in its stored form, however it was typed. */
export function matchesGuardianSearch(search: string): RawBuilder<boolean> {
  return matchesSearch(
    'guardians.searchText',
    field.phone.isValidSync(search) ? field.phone.cast(search) : search,
  );
}
