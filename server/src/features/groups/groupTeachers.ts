import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { createValidationError } from '../../core/errors';

/** The share lock keeps the memberships from ending before the transaction commits. */
export async function assertCurrentTeachers(
  { db }: SchoolScope,
  teacherIds: (string | null)[],
): Promise<void> {
  const uniqueIds = [...new Set(teacherIds)].filter((id) => id !== null);
  const teachers = await db
    .selectFrom('memberships')
    .select('id')
    .where(isAnyId('id', uniqueIds))
    .where('role', '=', 'teacher')
    .where('endedAt', 'is', null)
    .orderBy('id')
    .forShare()
    .execute();
  if (teachers.length !== uniqueIds.length) {
    throw createValidationError('teacherId');
  }
}

export async function assignTeacherIfNone(
  { db }: SchoolScope,
  groupIds: readonly string[],
  teacherId: string,
): Promise<void> {
  await db
    .updateTable('groups')
    .set({ teacherId })
    .where(isAnyId('id', groupIds))
    .where('teacherId', 'is', null)
    .where('isActive', '=', true)
    .execute();
}

export async function unassignTeachers({ db }: SchoolScope, teacherIds: readonly string[]): Promise<void> {
  await db.updateTable('groups').set({ teacherId: null }).where(isAnyId('teacherId', teacherIds)).execute();
}
