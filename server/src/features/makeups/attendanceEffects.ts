import type { AttendanceStatus } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';
import { isUnspent } from './expressions';
import { cancelMakeup } from './lifecycle';

export interface StoredMark {
  classId: string;
  childId: string;
  status: AttendanceStatus;
}

function matchesMarks(
  classColumn: 'missedClassId' | 'targetClassId',
  marks: StoredMark[],
): RawBuilder<boolean> {
  const classIds = marks.map(({ classId }) => classId);
  const childIds = marks.map(({ childId }) => childId);
  return sql`(${sql.ref(`makeups.${classColumn}`)}, makeups.child_id)
    in (select * from unnest(${classIds}::uuid[], ${childIds}::uuid[]))`;
}

/**
 * Any mark of a guest spends the booking. 'present' cancels the make-up that a report earned, and
 * correcting that mark restores it. Returns the ids of the classes that lost a guest.
 */
export async function applyMarksToMakeups(scope: SchoolScope, marks: StoredMark[]): Promise<string[]> {
  const { db } = scope;
  const presences = marks.filter(({ status }) => status === 'present');
  const absences = marks.filter(({ status }) => status !== 'present');
  await db
    .updateTable('makeups')
    .set({ status: 'used' })
    .where(matchesMarks('targetClassId', marks))
    .execute();
  await db
    .updateTable('makeups')
    .set({ status: 'available', isCancelledByPresence: false })
    .where(matchesMarks('missedClassId', absences))
    .where('isCancelledByPresence', '=', true)
    .execute();
  const cancelledMakeups = await db
    .updateTable('makeups')
    .from('makeups as previous')
    .set({ status: 'cancelled', targetClassId: null, isCancelledByPresence: true })
    .whereRef('previous.id', '=', 'makeups.id')
    .where(matchesMarks('missedClassId', presences))
    .where('makeups.isGranted', '=', false)
    .where(isUnspent(scope))
    .returning('previous.targetClassId')
    .execute();
  return cancelledMakeups.flatMap(({ targetClassId }) => targetClassId ?? []);
}

/** Cancels the child's bookings in `classIds`, and returns the ids of the classes that had one. */
export async function releaseBookings(
  { db }: SchoolScope,
  childId: string,
  classIds: readonly string[],
): Promise<string[]> {
  const bookings = await db
    .updateTable('makeups')
    .from('classes')
    .set({ status: 'available', targetClassId: null })
    .whereRef('classes.id', '=', 'makeups.targetClassId')
    .where(isAnyId('classes.id', classIds))
    .where('makeups.childId', '=', childId)
    .where('makeups.status', '=', 'booked')
    .returning('classes.id')
    .execute();
  return bookings.map(({ id }) => id);
}

/** Cancels the make-up of an undone report, and returns the id of the class that it was booked in. */
export async function cancelEarnedMakeup(
  scope: SchoolScope,
  childId: string,
  missedClassId: string,
): Promise<string | null> {
  const makeup = await scope.db
    .selectFrom('makeups')
    .select(['id', 'targetClassId', isUnspent(scope).as('isUnspent')])
    .where('missedClassId', '=', missedClassId)
    .where('childId', '=', childId)
    .where('isGranted', '=', false)
    .forUpdate()
    .executeTakeFirst();
  if (!makeup) {
    return null;
  }
  if (makeup.targetClassId !== null && !makeup.isUnspent) {
    throw new ApiError('makeup_used', `Make-up ${makeup.id} is already used`);
  }
  await cancelMakeup(scope, makeup.id);
  return makeup.targetClassId;
}
