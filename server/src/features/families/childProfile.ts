import { createIssue, type ChildProfile, type ChildUpdateInput, type Guardian } from '@attendance/contract';
import { sql, type Selectable } from 'kysely';
import type { MemberScope } from '../../core/access/memberScope';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { Children } from '../../core/db/schema.generated';
import { createValidationError } from '../../core/errors';
import { assertPastBirthDate } from './addChild';
import { canDeleteChild } from './deleteChild';
import { selectGuardians } from './selectGuardians';

function listChildGuardians(scope: SchoolScope, child: Selectable<Children>): Promise<Guardian[]> {
  return selectGuardians(scope)
    .innerJoin('childGuardians', 'childGuardians.guardianId', 'guardians.id')
    .where('childGuardians.childId', '=', child.id)
    .orderBy(sql`guardians.id = ${child.primaryGuardianId}`, 'desc')
    .orderBy('guardians.name')
    .execute();
}

export async function getChildProfile(
  scope: MemberScope,
  child: Selectable<Children>,
): Promise<ChildProfile> {
  return {
    id: child.id,
    name: child.name,
    birthDate: child.birthDate,
    safetyNote: child.safetyNote,
    isArchived: child.archivedAt !== null,
    isDeletable: await canDeleteChild(scope, child),
    guardians: scope.member.role === 'admin' ? await listChildGuardians(scope, child) : [],
  };
}

export async function updateChild(
  scope: SchoolScope,
  child: Selectable<Children>,
  input: ChildUpdateInput,
): Promise<void> {
  if (input.birthDate === null && child.birthDate !== null) {
    throw createValidationError('birthDate', createIssue('required'));
  }
  assertPastBirthDate(scope, input.birthDate);
  await scope.db.updateTable('children').set(input).where('id', '=', child.id).execute();
}
