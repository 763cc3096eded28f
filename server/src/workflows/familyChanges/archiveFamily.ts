import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';
import { getGuardianBalance } from '../../features/billing';
import { archiveFamilyRecords, detachGuardianLogins } from '../../features/families';
import { endMemberships } from '../../features/members';

async function assertSettledBalance(scope: SchoolScope, guardianId: string): Promise<void> {
  const { balance, pendingAmount } = await getGuardianBalance(scope, guardianId);
  if (balance !== 0 || pendingAmount !== 0) {
    throw new ApiError(
      'family_has_balance',
      `Guardian ${guardianId} has balance ${balance} and pendingAmount ${pendingAmount}`,
    );
  }
}

async function endGuardianAccess(scope: SchoolScope, userIds: string[]): Promise<void> {
  const memberships = await scope.db
    .selectFrom('memberships')
    .select('id')
    .where(isAnyId('userId', userIds))
    .where('role', '=', 'guardian')
    .execute();
  await endMemberships(
    scope,
    memberships.map((membership) => membership.id),
  );
  await detachGuardianLogins(scope, userIds);
}

export async function archiveFamily(scope: SchoolScope, guardianId: string): Promise<void> {
  const guardians = await archiveFamilyRecords(scope, guardianId);
  for (const guardian of guardians) {
    await assertSettledBalance(scope, guardian.id);
  }
  await endGuardianAccess(
    scope,
    guardians.flatMap((guardian) => guardian.userId ?? []),
  );
}
