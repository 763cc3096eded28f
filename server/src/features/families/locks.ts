import type { Selectable } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import type { Children } from '../../core/db/schema.generated';
import { ApiError, requireFound } from '../../core/errors';

// The lock order is groups, the ledger, guardians, children.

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

/** FOR UPDATE also waits for transactions that are inserting rows which refer to these children. */
export function lockChildren(
  { db }: SchoolScope,
  childIds: readonly string[],
): Promise<Selectable<Children>[]> {
  return db
    .selectFrom('children')
    .selectAll()
    .where(isAnyId('id', childIds))
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function lockChild(scope: SchoolScope, childId: string): Promise<Selectable<Children>> {
  const [child] = await lockChildren(scope, [childId]);
  return requireFound(child, 'Child');
}
