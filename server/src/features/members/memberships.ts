import type { Role } from '@attendance/contract';
import { createUnauthenticatedError } from '../../core/access/credentials';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { lockSchool } from '../../core/db/lockSchool';
import { isAnyId } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';

interface MembershipGrant {
  userId: string;
  role: Role;
  suggestedGroupId?: string;
}

interface EndedMembership {
  id: string;
  userId: string;
  role: Role;
}

/** Inserting a membership waits for a concurrent deletion of the account, so a later read sees its result. */
async function assertAccountExists({ db }: SchoolScope, userId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createUnauthenticatedError());
}

/** Creates or reopens a membership, unless the user holds the role. Returns its id. */
export async function grantMembership(
  scope: SchoolScope,
  { userId, role, suggestedGroupId }: MembershipGrant,
): Promise<string> {
  const { db, now } = scope;
  await lockSchool(scope);
  const granted = await db
    .insertInto('memberships')
    .values({ userId, role, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'schoolId', 'role'])
        .doUpdateSet({ endedAt: null })
        .where('memberships.endedAt', 'is not', null),
    )
    .returning('id')
    .executeTakeFirst();
  const existingQuery = db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', userId)
    .where('role', '=', role);
  const membershipId = (granted ?? (await existingQuery.executeTakeFirstOrThrow())).id;

  if (granted) {
    await assertAccountExists(scope, userId);
    await recordAuditEvent(scope, { action: 'role_granted', membershipId });
  }
  if (suggestedGroupId) {
    await db.updateTable('memberships').set({ suggestedGroupId }).where('id', '=', membershipId).execute();
  }
  return membershipId;
}

/** Returns the memberships that were still current. Throws 'last_admin' if no admin would remain. */
export async function endMemberships(
  scope: SchoolScope,
  membershipIds: readonly string[],
): Promise<EndedMembership[]> {
  const { db, now } = scope;
  await lockSchool(scope);
  const endedMemberships = await db
    .updateTable('memberships')
    .set({ endedAt: now })
    .where(isAnyId('id', membershipIds))
    .where('endedAt', 'is', null)
    .returning(['id', 'userId', 'role'])
    .execute();
  const remainingAdmin = await db
    .selectFrom('memberships')
    .select('id')
    .where('role', '=', 'admin')
    .where('endedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (!remainingAdmin) {
    throw new ApiError('last_admin', `School ${scope.school.id} must keep at least one admin`);
  }
  for (const { id } of endedMemberships) {
    await recordAuditEvent(scope, { action: 'role_revoked', membershipId: id });
  }
  return endedMemberships;
}
