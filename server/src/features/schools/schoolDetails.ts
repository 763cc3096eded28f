import type { SchoolDetails, SchoolInput, TimeZone } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError } from '../../core/errors';

export function getSchool({ db }: SchoolScope): Promise<SchoolDetails> {
  return db
    .selectFrom('schools')
    .select(['name', 'language', 'timeZone', sql<boolean>`exists (select from classes)`.as('hasClasses')])
    .$narrowType<{ timeZone: TimeZone }>()
    .executeTakeFirstOrThrow();
}

export async function updateSchool(scope: SchoolScope, input: SchoolInput): Promise<void> {
  await lockSchool(scope);
  const { timeZone, hasClasses } = await getSchool(scope);
  if (hasClasses && input.timeZone !== timeZone) {
    throw new ApiError('time_zone_locked', `timeZone must stay ${timeZone} because the school has classes`);
  }
  // The trial keeps its end date, and still ends at 00:00 local time.
  const trialEndsAt = sql<Date>`trial_ends_at at time zone time_zone at time zone ${input.timeZone}`;
  await scope.db
    .updateTable('schools')
    .set({ ...input, trialEndsAt })
    .execute();
}
