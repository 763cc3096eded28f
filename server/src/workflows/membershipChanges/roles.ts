import type { Role } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { detachGuardianLogins, ensureGuardianForUser } from '../../features/families';
import { assignTeacherIfNone, unassignTeachers } from '../../features/groups';
import { revokeStaffInvitations } from '../../features/invitations';
import { endMemberships, grantMembership } from '../../features/members';
import { unassignSubstituteTeachers } from '../../features/timetable';

interface RoleGrant {
  userId: string;
  role: Role;
  /** A teacher is assigned those without a teacher. For a guardian, the first is only a suggestion. */
  groupIds: readonly string[];
}

export async function grantRole(
  scope: SchoolScope,
  { userId, role, groupIds }: RoleGrant,
): Promise<{ membershipId: string }> {
  const suggestedGroupId = role === 'guardian' ? groupIds[0] : undefined;
  const membershipId = await grantMembership(scope, { userId, role, suggestedGroupId });
  if (role === 'guardian') {
    await ensureGuardianForUser(scope, userId);
  }
  if (role === 'teacher') {
    await assignTeacherIfNone(scope, groupIds, membershipId);
  }
  return { membershipId };
}

/** Ends memberships and releases what they held: invitations, groups, covered classes and guardian records. */
export async function revokeMemberships(scope: SchoolScope, membershipIds: readonly string[]): Promise<void> {
  const endedMemberships = await endMemberships(scope, membershipIds);
  await revokeStaffInvitations(scope, membershipIds);
  await unassignTeachers(scope, membershipIds);
  await unassignSubstituteTeachers(scope, membershipIds);
  await detachGuardianLogins(
    scope,
    endedMemberships.filter(({ role }) => role === 'guardian').map(({ userId }) => userId),
  );
}

/** Ends the guardian memberships of the users who sign in as `guardianIds`. */
export async function revokeGuardianLogins(
  scope: SchoolScope,
  guardianIds: readonly string[],
): Promise<void> {
  const memberships = await scope.db
    .selectFrom('memberships')
    .innerJoin('guardians', 'guardians.userId', 'memberships.userId')
    .select('memberships.id')
    .where(isAnyId('guardians.id', guardianIds))
    .where('role', '=', 'guardian')
    .execute();
  await revokeMemberships(
    scope,
    memberships.map(({ id }) => id),
  );
}
