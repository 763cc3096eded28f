import type { Role } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { Database } from '../../core/db/database';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError } from '../../core/errors';
import { isUsableAt } from './findJoinCode';

export function createUnrecognisedCodeError(): ApiError {
  return new ApiError('code_not_recognised', 'Code not recognised');
}

/** Unlike `findJoinCode`, this also finds an exhausted code, which its last user may enter again. */
export async function findSchoolIdByCode(unscopedDb: Database, code: string, now: Date): Promise<string> {
  const { schoolId } = await unscopedDb
    .selectFrom('joinCodes')
    .select('schoolId')
    .where('code', '=', code)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(createUnrecognisedCodeError);
  return schoolId;
}

/** Spends one use unless `userId` already holds the role. The caller then grants the returned role. */
export async function redeemJoinCode(
  scope: SchoolScope,
  code: string,
  userId: string,
): Promise<{ role: Role; groupId: string | null }> {
  const { db, now } = scope;
  await lockSchool(scope);
  const { id, role, groupId, createdAt, isUsable } = await db
    .selectFrom('joinCodes')
    .select(['id', 'role', 'groupId', 'createdAt', isUsableAt(now).as('isUsable')])
    .where('code', '=', code)
    .executeTakeFirstOrThrow(createUnrecognisedCodeError);
  const memberships = await db
    .selectFrom('memberships')
    .select(['role', 'endedAt'])
    .where('userId', '=', userId)
    .execute();
  if (memberships.some((membership) => membership.role === role && !membership.endedAt)) {
    return { role, groupId: isUsable ? groupId : null };
  }

  // A removed member still knows the codes of their role, and a removed admin knows every code.
  const predatesRevocation = memberships
    .filter((membership) => membership.role === role || membership.role === 'admin')
    .some(({ endedAt }) => endedAt && createdAt <= endedAt);
  if (!isUsable || predatesRevocation) {
    throw createUnrecognisedCodeError();
  }
  await db
    .updateTable('joinCodes')
    .set((eb) => ({ useCount: eb('useCount', '+', 1) }))
    .where('id', '=', id)
    .execute();
  return { role, groupId };
}
