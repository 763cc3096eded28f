import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';

/** Locks the guardians in id order. Throws 404 if any of them is unknown or archived. */
export async function lockCurrentGuardians(
  { db }: SchoolScope,
  guardianIds: readonly string[],
): Promise<void> {
  const guardians = await db
    .selectFrom('guardians')
    .select('id')
    .where(isAnyId('id', guardianIds))
    .where('archivedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (guardians.length !== new Set(guardianIds).size) {
    throw new ApiError('not_found', 'Guardian not found');
  }
}
