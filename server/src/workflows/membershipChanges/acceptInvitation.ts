import { enterSchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import type { UserScope } from '../../core/http/implementRoute';
import { claimGuardian, findGuardianIdOfUser } from '../../features/families';
import { findInvitation, redeemInvitation } from '../../features/invitations';
import { grantMembership } from '../../features/members';
import { mergeGuardians } from '../guardianMerge';
import { grantRole } from './roles';

/** The token proves access to the invited mailbox, so the user's own address is never compared. */
export async function acceptInvitation(
  userScope: UserScope,
  token: string,
): Promise<{ membershipId: string }> {
  const userId = userScope.user.id;
  const { schoolId } = await findInvitation(userScope.unscopedDb, token, userScope.now);
  const scope = await enterSchoolScope(userScope, schoolId);
  await lockSchool(scope);
  const { role, guardianId, groupIds } = await redeemInvitation(scope, token);
  if (!guardianId) {
    return grantRole(scope, { userId, role, groupIds });
  }

  const membershipId = await grantMembership(scope, { userId, role });
  const ownGuardianId = await findGuardianIdOfUser(scope, userId);
  if (ownGuardianId) {
    await mergeGuardians(scope, { sourceId: guardianId, targetId: ownGuardianId });
  } else {
    await claimGuardian(scope, guardianId, userId);
  }
  return { membershipId };
}
