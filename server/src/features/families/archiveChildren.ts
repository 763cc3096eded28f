import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { isAnyId } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';

export async function archiveChildren(scope: SchoolScope, childIds: readonly string[]): Promise<void> {
  const { db, now, today } = scope;
  await lockSchool(scope);
  const enrolledChild = await db
    .selectFrom('children')
    .select(['id', 'name'])
    .where(isAnyId('id', childIds))
    .where(
      sql<boolean>`exists (
        select from active_enrolments(${today}) where child_id = children.id
        union all select from enrolment_requests where child_id = children.id and status in ('pending', 'waitlist')
      )`,
    )
    .executeTakeFirst();
  if (enrolledChild) {
    throw new ApiError(
      'child_is_enrolled',
      `Child ${enrolledChild.id} has an active enrolment or an open request`,
      {
        details: { name: enrolledChild.name },
      },
    );
  }
  await db
    .updateTable('children')
    .set({ archivedAt: now })
    .where(isAnyId('id', childIds))
    .where('archivedAt', 'is', null)
    .execute();
}

export async function restoreChild(scope: SchoolScope, childId: string): Promise<void> {
  await lockSchool(scope);
  const restoredChild = await scope.db
    .updateTable('children')
    .from('guardians')
    .set({ archivedAt: null })
    .where('children.id', '=', childId)
    .whereRef('guardians.id', '=', 'children.primaryGuardianId')
    .where('guardians.archivedAt', 'is', null)
    .returning('children.id')
    .executeTakeFirst();
  if (!restoredChild) {
    throw new ApiError('family_is_archived', `The primary guardian of child ${childId} is archived`);
  }
}
