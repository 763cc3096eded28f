import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { cancelMakeupsWithoutReport, updateMakeupsOfMovedClasses, returnRedundantBookings } from '../makeups';

/**
 * Drops the reports and bookings of upcoming classes that the children's enrolments no longer allow.
 * The caller holds the school lock.
 */
export async function reconcileChildAttendance(
  scope: SchoolScope,
  childIds: readonly string[],
): Promise<void> {
  await returnRedundantBookings(scope, childIds);
  await sql`
    delete from attendance a using classes c
    where ${isAnyId('a.childId', childIds)} and c.id = a.class_id and c.starts_at > ${scope.now}
      and not exists (
        select from class_rosters r
        where r.class_id = a.class_id and r.child_id = a.child_id and ${isAnyId('r.childId', childIds)})
  `.execute(scope.db);
  await cancelMakeupsWithoutReport(scope, childIds);
}

/** Reports and bookings survive a move, unless the new date changes who is enrolled. */
export async function reconcileMovedClasses(scope: SchoolScope, classIds: readonly string[]): Promise<void> {
  const { db } = scope;
  await updateMakeupsOfMovedClasses(scope, classIds);
  const children = await db
    .selectFrom('attendance')
    .select('childId')
    .where(isAnyId('classId', classIds))
    .union(db.selectFrom('makeups').select('childId').where(isAnyId('targetClassId', classIds)))
    .execute();
  await reconcileChildAttendance(
    scope,
    children.map(({ childId }) => childId),
  );
}
