import { countDaysBetween, createIssue, LIMITS } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds, isAnyId } from '../../core/db/queryHelpers';
import { ApiError, createValidationError, requireFound } from '../../core/errors';
import { lockClasses } from './locks';
import type { ClassRow } from './rows';

/** Locks `firstClass` and, with `lastDate`, the later classes of its group through that date. */
export async function lockCoveredClasses(
  scope: SchoolScope,
  firstClass: ClassRow,
  lastDate: string | null,
): Promise<ClassRow[]> {
  if (firstClass.status === 'cancelled') {
    throw new ApiError('class_not_editable', `Class ${firstClass.id} is cancelled`);
  }
  if (lastDate === null) {
    return [firstClass];
  }
  if (lastDate < firstClass.date) {
    throw createValidationError('lastDate', createIssue('endAfterStart'));
  }
  if (countDaysBetween(firstClass.date, lastDate) > LIMITS.dateRangeDays) {
    throw createValidationError('lastDate', createIssue('dateRangeTooLong', { max: LIMITS.dateRangeDays }));
  }
  return lockClasses(
    scope,
    sql`group_id = ${firstClass.groupId} and status <> 'cancelled'
      and starts_at >= ${firstClass.startsAt} and date <= ${lastDate}`,
  );
}

export async function assertCurrentTeacher({ db }: SchoolScope, teacherId: string): Promise<void> {
  const query = db
    .selectFrom('memberships')
    .select('id')
    .where('id', '=', teacherId)
    .where('role', '=', 'teacher')
    .where('endedAt', 'is', null);
  requireFound(await query.executeTakeFirst(), 'Teacher');
}

/** Null, or the group's own teacher, removes the substitute. Returns the ids of the changed classes. */
export async function assignSubstitute(
  { db }: SchoolScope,
  classIds: readonly string[],
  teacherId: string | null,
): Promise<string[]> {
  const substituteTeacherId = sql<string | null>`
    nullif(${teacherId}::uuid, (select teacher_id from groups where id = classes.group_id))`;
  const changedClasses = await db
    .updateTable('classes')
    .set({ substituteTeacherId })
    .where(isAnyId('id', classIds))
    .where('substituteTeacherId', 'is distinct from', substituteTeacherId)
    .returning('id')
    .execute();
  return getIds(changedClasses);
}

/** Removes `membershipIds` as substitutes from the classes that have not ended. */
export async function unassignSubstituteTeachers(
  { db, now }: SchoolScope,
  membershipIds: readonly string[],
): Promise<void> {
  await db
    .updateTable('classes')
    .set({ substituteTeacherId: null })
    .where(isAnyId('substituteTeacherId', membershipIds))
    .where('endsAt', '>', now)
    .execute();
}
