import type { SchoolScope } from '../../core/access/schoolScope';
import { ApiError } from '../../core/errors';
import { getGuardianBalance } from '../../features/billing';
import { archiveFamilyRecords } from '../../features/families';
import { revokeGuardianLogins } from '../membershipChanges';

async function assertSettledBalance(scope: SchoolScope, guardianId: string): Promise<void> {
  const { balance, pendingAmount } = await getGuardianBalance(scope, guardianId);
  if (balance !== 0 || pendingAmount !== 0) {
    throw new ApiError(
      'family_has_balance',
      `Guardian ${guardianId} has balance ${balance} and pendingAmount ${pendingAmount}`,
    );
  }
}

export async function archiveFamily(scope: SchoolScope, guardianId: string): Promise<void> {
  const guardians = await archiveFamilyRecords(scope, guardianId);
  for (const guardian of guardians) {
    await assertSettledBalance(scope, guardian.id);
  }
  await revokeGuardianLogins(
    scope,
    guardians.map(({ id }) => id),
  );
}
