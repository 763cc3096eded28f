import type { Selectable } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import type { Children } from '../../core/db/schema.generated';
import { ApiError, requireFound } from '../../core/errors';

/** Throws 404 if any of `guardianIds` is unknown or archived. */
export async function assertCurrentGuardians(
  { db }: SchoolScope,
  guardianIds: readonly string[],
): Promise<void> {
  const guardians = await db
    .selectFrom('guardians')
    .select('id')
    .where(isAnyId('id', guardianIds))
    .where('archivedAt', 'is', null)
    .execute();
  if (guardians.length !== new Set(guardianIds).size) {
    throw new ApiError('not_found', 'Guardian not found');
  }
}

/** Reads an authorized child again, after `lockSchool`. */
export async function reloadChild({ db }: SchoolScope, childId: string): Promise<Selectable<Children>> {
  const query = db.selectFrom('children').selectAll().where('id', '=', childId);
  return requireFound(await query.executeTakeFirst(), 'Child');
}
