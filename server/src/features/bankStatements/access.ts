import type { Selectable } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { isAnyId } from '../../core/db/queryHelpers';
import type { BankTransfers } from '../../core/db/schema.generated';
import { ApiError, requireFound } from '../../core/errors';

export type TransferRecord = Selectable<BankTransfers>;

/** Every change of a transfer holds the school lock, so the returned rows stay current. */
export async function lockTransfers(scope: SchoolScope, transferIds: string[]): Promise<TransferRecord[]> {
  await lockSchool(scope);
  const transfers = await scope.db
    .selectFrom('bankTransfers')
    .selectAll()
    .where(isAnyId('id', transferIds))
    .execute();
  if (transfers.length !== new Set(transferIds).size) {
    throw new ApiError('not_found', 'Transfer not found');
  }
  return transfers;
}

export async function authorizeAndLockTransfer(
  context: SchoolScope & { params: { transferId: string } },
): Promise<TransferRecord> {
  const [transfer] = await lockTransfers(context, [context.params.transferId]);
  return requireFound(transfer, 'Transfer');
}

/** Call it under the school lock, which a merge also holds. */
export async function assertCurrentGuardians({ db }: SchoolScope, guardianIds: string[]): Promise<void> {
  const guardians = await db
    .selectFrom('guardians')
    .select('id')
    .where(isAnyId('id', guardianIds))
    .where('mergedIntoId', 'is', null)
    .where('anonymisedAt', 'is', null)
    .execute();
  if (guardians.length !== new Set(guardianIds).size) {
    throw new ApiError('not_found', 'Guardian not found');
  }
}
