import type { Account } from '@attendance/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../core/db/database';
import { getUtcOffset } from '../../core/timeZone';

export async function getAccount(unscopedDb: Database, userId: string, now: Date): Promise<Account> {
  const user = await unscopedDb
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'phone', 'language', 'isPostMailEnabled'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('memberships')
          .innerJoin('schools', 'schools.id', 'memberships.schoolId')
          .select([
            'memberships.id',
            'role',
            'schoolId',
            'schools.name as schoolName',
            'setupStep',
            'suggestedGroupId',
            'timeZone',
          ])
          .select(sql<boolean>`is_trial_expired(schools, ${now})`.as('isTrialExpired'))
          .whereRef('memberships.userId', '=', 'users.id')
          .where('endedAt', 'is', null)
          .orderBy('schools.name')
          .orderBy('role', 'desc'),
      ).as('memberships'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const memberships = user.memberships.map((membership) => ({
    ...membership,
    utcOffset: getUtcOffset(now, membership.timeZone),
  }));
  return { ...user, memberships };
}
