import type { IdHolder } from '@attendance/contract';
import { sql } from 'kysely';
import type { MemberScope } from '../../core/access/memberScope';
import { ApiError } from '../../core/errors';
import { verifyIdCode } from './idCodes';
import { getPhotoPath } from './idPhotos';

const GROUP_NAMES = sql<string[]>`array(
  select name from groups where teacher_id = memberships.id and is_active order by name)`;

const CHILD_NAMES = sql<string[]>`array(
  select children.name from guardians
  join child_guardians cg on cg.guardian_id = guardians.id
  join children on children.id = cg.child_id and children.archived_at is null
  where memberships.role = 'guardian' and guardians.user_id = memberships.user_id
  order by children.name)`;

export async function scanIdCard(scope: MemberScope, code: string): Promise<IdHolder> {
  const { membershipId, date, passwordRevision } = verifyIdCode(scope.settings.secretKey, code);
  const holder = await scope.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName as name', 'role', 'endedAt', 'passwordRevision'])
    .select([GROUP_NAMES.as('groupNames'), CHILD_NAMES.as('childNames')])
    .where('memberships.id', '=', membershipId)
    .executeTakeFirst();
  // The signature proves that the membership exists, so row-level security is what hides it.
  if (!holder) {
    throw new ApiError('id_code_other_school', 'code belongs to another school');
  }
  if (holder.endedAt) {
    throw new ApiError('id_holder_not_member', 'The membership in code has ended');
  }
  if (passwordRevision !== holder.passwordRevision) {
    throw new ApiError('id_code_revoked', "code predates a change of the holder's password");
  }
  if (date !== scope.today) {
    throw new ApiError('id_code_other_day', `code is valid on ${date}, not on ${scope.today}`);
  }
  return { ...holder, photoPath: await getPhotoPath(scope, holder.userId) };
}
