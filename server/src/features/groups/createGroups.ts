import { MAX_ACTIVE_GROUP_COUNT, type GroupInput } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError } from '../../core/errors';
import { assertCurrentTeachers } from './groupTeachers';

export async function assertGroupLimit({ db }: SchoolScope, addedCount: number): Promise<void> {
  const { activeCount } = await db
    .selectFrom('groups')
    .select((eb) => eb.fn.countAll<number>().as('activeCount'))
    .where('isActive', '=', true)
    .executeTakeFirstOrThrow();
  if (activeCount + addedCount > MAX_ACTIVE_GROUP_COUNT) {
    throw new ApiError(
      'group_limit_reached',
      `A school has at most ${MAX_ACTIVE_GROUP_COUNT} active groups`,
      {
        details: { max: MAX_ACTIVE_GROUP_COUNT },
      },
    );
  }
}

/** Returns the new ids in the order of `inputs`. */
export async function createGroups(scope: SchoolScope, inputs: readonly GroupInput[]): Promise<string[]> {
  if (inputs.length === 0) {
    return [];
  }
  await lockSchool(scope);
  await assertGroupLimit(scope, inputs.length);
  await assertCurrentTeachers(
    scope,
    inputs.map((input) => input.teacherId),
  );
  const groups = inputs.map((input) => ({ ...input, id: randomUUID() }));
  await scope.db.insertInto('groups').values(groups).execute();
  return groups.map((group) => group.id);
}
