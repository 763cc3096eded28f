import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import type { Guardians } from '../../core/db/schema.generated';
import { ApiError } from '../../core/errors';
import { archiveChildren } from './archiveChildren';
import { assertCurrentGuardians } from './currentRecords';

const hasNoCurrentChild = sql<boolean>`not exists (
  select from child_guardians join children on children.id = child_guardians.child_id
  where child_guardians.guardian_id = guardians.id and children.archived_at is null
)`;

/** Matches the primary guardian and the other guardians of their children. */
function isFamilyGuardian(primaryGuardianId: string): RawBuilder<boolean> {
  return sql`guardians.id in (
    select ${primaryGuardianId}::uuid
    union select guardian_id from children join child_guardians on child_guardians.child_id = children.id
    where children.primary_guardian_id = ${primaryGuardianId}
  )`;
}

/**
 * Archives the guardian, the children whose primary guardian they are, and every other guardian
 * who is left without a child. Returns the archived guardians.
 */
export async function archiveFamilyRecords(
  scope: SchoolScope,
  guardianId: string,
): Promise<Selectable<Guardians>[]> {
  const { db, now } = scope;
  await lockSchool(scope);
  await assertCurrentGuardians(scope, [guardianId]);
  const children = await db
    .selectFrom('children')
    .select('id')
    .where('primaryGuardianId', '=', guardianId)
    .execute();
  await archiveChildren(
    scope,
    children.map((child) => child.id),
  );
  const archivedGuardians = await db
    .updateTable('guardians')
    .set({ archivedAt: now })
    .where(isFamilyGuardian(guardianId))
    .where(hasNoCurrentChild)
    .where('archivedAt', 'is', null)
    .returningAll()
    .execute();
  if (!archivedGuardians.some((guardian) => guardian.id === guardianId)) {
    throw new ApiError(
      'guardian_has_linked_children',
      `Guardian ${guardianId} is linked to a child of another family`,
    );
  }
  return archivedGuardians;
}

/** Restores the guardian and the family members who were archived at the same instant. */
export async function restoreFamily({ db }: SchoolScope, guardian: Selectable<Guardians>): Promise<void> {
  const { id, archivedAt } = guardian;
  if (guardian.mergedIntoId !== null || guardian.anonymisedAt !== null) {
    throw new ApiError('not_found', `Guardian ${id} was merged or anonymised`);
  }
  await db
    .updateTable('children')
    .set({ archivedAt: null })
    .where('primaryGuardianId', '=', id)
    .where('archivedAt', '=', archivedAt)
    .execute();
  await db
    .updateTable('guardians')
    .set({ archivedAt: null })
    .where(isFamilyGuardian(id))
    .where('archivedAt', '=', archivedAt)
    .where('anonymisedAt', 'is', null)
    .execute();
}
