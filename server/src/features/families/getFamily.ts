import type { Family } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { requireFound } from '../../core/errors';
import { selectLinkedChildren } from './listChildren';
import { selectGuardians } from './selectGuardians';

export async function getFamily(scope: SchoolScope, guardianId: string): Promise<Family> {
  const guardianQuery = selectGuardians(scope)
    .select(['guardians.archivedAt', 'guardians.anonymisedAt'])
    .where('guardians.id', '=', guardianId);
  const { archivedAt, anonymisedAt, ...guardian } = requireFound(
    await guardianQuery.executeTakeFirst(),
    'Guardian',
  );
  const children = await selectLinkedChildren(scope, guardianId).execute();
  const childIds = children.map((child) => child.id);
  const linkedGuardianIds = scope.db
    .selectFrom('childGuardians')
    .select('guardianId')
    .where(isAnyId('childId', childIds));
  const otherGuardians = await selectGuardians(scope)
    .where('guardians.id', 'in', linkedGuardianIds)
    .where('guardians.id', '!=', guardianId)
    .orderBy('guardians.name')
    .execute();
  return {
    guardian,
    isArchived: archivedAt !== null,
    isAnonymised: anonymisedAt !== null,
    children,
    otherGuardians,
  };
}
