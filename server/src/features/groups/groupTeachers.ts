import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { createValidationError } from '../../core/errors';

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

    .execute();
  if (teachers.length !== uniqueIds.length) {
    throw createValidationError('teacherId');
  }
}

/** Keeps the classes that have started attributed to `teacherId`, who led the group until now. */
export async function recordFormerTeachers(
  { db, now }: SchoolScope,
  groups: readonly { id: string; teacherId: string | null }[],
): Promise<void> {
  await sql`
    insert into former_group_teachers (group_id, teacher_id, ended_at)
    select id, "teacherId", ${now}
    from json_to_recordset(${JSON.stringify(groups)}) as former (id uuid, "teacherId" uuid)`.execute(db);
}

export async function assignTeacherIfNone(
  scope: SchoolScope,
  groupIds: readonly string[],
  teacherId: string,
): Promise<void> {
  const groups = await scope.db
    .updateTable('groups')
    .set({ teacherId })
    .where(isAnyId('id', groupIds))
    .where('teacherId', 'is', null)
    .where('isActive', '=', true)
    .returning('id')
    .execute();
  await recordFormerTeachers(
    scope,
    groups.map(({ id }) => ({ id, teacherId: null })),
  );
}

export async function unassignTeachers(scope: SchoolScope, teacherIds: readonly string[]): Promise<void> {
  const groups = await scope.db
    .updateTable('groups')
    .from('memberships')
    .set({ teacherId: null })
    .whereRef('memberships.id', '=', 'groups.teacherId')
    .where(isAnyId('memberships.id', teacherIds))
    .returning(['groups.id', 'memberships.id as teacherId'])
    .execute();
  await recordFormerTeachers(scope, groups);
}
