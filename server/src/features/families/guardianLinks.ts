import { MAX_GUARDIANS_PER_CHILD } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { recordAuditEvent } from '../../core/audit';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError } from '../../core/errors';
import { insertGuardianLinks } from './createRecords';
import { assertCurrentGuardians, reloadChild } from './currentRecords';

async function listLinkedGuardianIds({ db }: SchoolScope, childId: string): Promise<string[]> {
  const links = await db
    .selectFrom('childGuardians')
    .select('guardianId')
    .where('childId', '=', childId)
    .execute();
  return links.map((link) => link.guardianId);
}

export async function addGuardianLink(
  scope: SchoolScope,
  childId: string,
  guardianId: string,
): Promise<void> {
  await lockSchool(scope);
  await assertCurrentGuardians(scope, [guardianId]);
  const linkedIds = await listLinkedGuardianIds(scope, childId);
  if (linkedIds.includes(guardianId)) {
    return;
  }
  if (linkedIds.length >= MAX_GUARDIANS_PER_CHILD) {
    throw new ApiError('guardian_limit_reached', `A child has at most ${MAX_GUARDIANS_PER_CHILD} guardians`, {
      details: { max: MAX_GUARDIANS_PER_CHILD },
    });
  }
  await insertGuardianLinks(scope, [{ childId, guardianId }]);
  await recordAuditEvent(scope, { action: 'guardian_linked', childId, guardianId });
}

export async function removeGuardianLink(
  scope: SchoolScope,
  childId: string,
  guardianId: string,
): Promise<void> {
  await lockSchool(scope);
  const child = await reloadChild(scope, childId);
  if (child.primaryGuardianId === guardianId) {
    throw new ApiError(
      'guardian_is_primary',
      `Guardian ${guardianId} is the primary guardian of child ${childId}`,
    );
  }
  const removedLink = await scope.db
    .deleteFrom('childGuardians')
    .where('childId', '=', childId)
    .where('guardianId', '=', guardianId)
    .returning('childId')
    .executeTakeFirst();
  if (removedLink) {
    await recordAuditEvent(scope, { action: 'guardian_unlinked', childId, guardianId });
  }
}

export async function setPrimaryGuardian(
  scope: SchoolScope,
  childId: string,
  guardianId: string,
): Promise<void> {
  await lockSchool(scope);
  await assertCurrentGuardians(scope, [guardianId]);
  if (!(await listLinkedGuardianIds(scope, childId)).includes(guardianId)) {
    throw new ApiError('not_found', 'Guardian not found');
  }
  await scope.db
    .updateTable('children')
    .set({ primaryGuardianId: guardianId })
    .where('id', '=', childId)
    .execute();
  await recordAuditEvent(scope, { action: 'primary_guardian_changed', childId, guardianId });
}
