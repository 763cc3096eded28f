import type { Guardian } from '@attendance/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import type { DB } from '../../core/db/schema.generated';

/** Selects guardians with their contacts, so it serves admins only. Merged records are left out. */
export function selectGuardians({ db, now }: SchoolScope): SelectQueryBuilder<DB, 'guardians', Guardian> {
  const loginStatus = sql<Guardian['loginStatus']>`case
    when guardians.user_id is not null then 'active'
    when guardians.is_access_ended then 'ended'
    when (
      select email = guardians.email and accepted_at is null and expires_at > ${now}
      from invitations where guardian_id = guardians.id
    ) then 'invited'
    else 'none'
  end`;
  return db
    .selectFrom('guardians')
    .select([
      'guardians.id',
      'guardians.name',
      'guardians.email',
      'guardians.phone',
      loginStatus.as('loginStatus'),
    ])
    .where('guardians.mergedIntoId', 'is', null);
}

/** Counts the primary guardians of `childIds` who have neither a login nor a valid invitation. */
export async function countUninvitedFamilies(
  scope: SchoolScope,
  childIds: readonly string[],
): Promise<number> {
  const guardianIds = scope.db
    .selectFrom('children')
    .select('primaryGuardianId')
    .where(isAnyId('id', childIds));
  const guardians = await selectGuardians(scope).where('guardians.id', 'in', guardianIds).execute();
  return guardians.filter(({ loginStatus }) => loginStatus !== 'active' && loginStatus !== 'invited').length;
}
