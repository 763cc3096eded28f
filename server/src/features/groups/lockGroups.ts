import type { Selectable } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import type { Groups } from '../../core/db/schema.generated';
import { requireFound } from '../../core/errors';

/** Locks the groups in id order and returns their current rows. Unknown ids are left out. */
export function lockGroups({ db }: SchoolScope, groupIds: readonly string[]): Promise<Selectable<Groups>[]> {
  return db
    .selectFrom('groups')
    .selectAll()
    .where(isAnyId('id', groupIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function lockGroup(scope: SchoolScope, groupId: string): Promise<Selectable<Groups>> {
  const [group] = await lockGroups(scope, [groupId]);
  return requireFound(group, 'Group');
}
