import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError } from '../../core/errors';
import { countActiveEnrolments } from './countEnrolments';
import { assertGroupLimit } from './createGroups';
import { isGroupDeletable } from './getGroup';

export async function deactivateGroup(scope: SchoolScope, groupId: string): Promise<void> {
  await lockSchool(scope);
  if ((await countActiveEnrolments(scope, groupId)) > 0) {
    throw new ApiError('group_has_enrolments', `Group ${groupId} has active enrolments`);
  }
  await scope.db.updateTable('groups').set({ isActive: false }).where('id', '=', groupId).execute();
}

export async function restoreGroup(scope: SchoolScope, groupId: string): Promise<void> {
  await lockSchool(scope);
  await assertGroupLimit(scope, 1);
  await scope.db.updateTable('groups').set({ isActive: true }).where('id', '=', groupId).execute();
}

export async function deleteGroup(scope: SchoolScope, groupId: string): Promise<void> {
  await lockSchool(scope);
  const deletedGroup = await scope.db
    .deleteFrom('groups')
    .where('id', '=', groupId)
    .where(isGroupDeletable)
    .returning('id')
    .executeTakeFirst();
  if (!deletedGroup) {
    throw new ApiError('group_has_history', `Group ${groupId} has classes, enrolments or requests`);
  }
}
