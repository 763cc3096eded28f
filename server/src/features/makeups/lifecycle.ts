import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { isAnyId } from '../../core/db/queryHelpers';
import { buildExpiryColumns, getMinLastDate, isUnspent } from './expressions';

async function cancelMakeups(scope: SchoolScope, condition: RawBuilder<boolean>): Promise<void> {
  await scope.db
    .updateTable('makeups')
    .set({ status: 'cancelled', targetClassId: null, isCancelledByPresence: false })
    .where(condition)
    .where(sql<boolean>`(${isUnspent(scope)} or is_cancelled_by_presence)`)
    .execute();
}

/** Makes bookings available again, for at least the minimum number of days. */
async function returnBookings(scope: SchoolScope, condition: RawBuilder<boolean>): Promise<void> {
  const expiry = buildExpiryColumns(scope, sql`greatest(last_date, ${getMinLastDate(scope)}::date)`);
  await scope.db
    .updateTable('makeups')
    .set({ status: 'available', targetClassId: null, ...expiry })
    .where(condition)
    .execute();
}

export function cancelMakeup(scope: SchoolScope, makeupId: string): Promise<void> {
  return cancelMakeups(scope, sql`id = ${makeupId}`);
}

/** Cancels a child's make-ups for `groupId`, and for the groups from which the child was moved to it. */
export async function cancelUnusedMakeups(
  scope: SchoolScope,
  childId: string,
  groupId: string,
): Promise<void> {
  const groupIds = sql`
    with recursive chain as (
      select group_id, previous_enrolment_id from enrolments where child_id = ${childId} and group_id = ${groupId}
      union
      select e.group_id, e.previous_enrolment_id from enrolments e join chain on e.id = chain.previous_enrolment_id
    )
    select group_id from chain
    except
    select group_id from active_enrolments(${scope.today}) where child_id = ${childId} and group_id <> ${groupId}`;
  await lockSchool(scope);
  await cancelMakeups(
    scope,
    sql`child_id = ${childId} and status <> 'expired'
      and (select group_id from classes where id = makeups.missed_class_id) in (${groupIds})`,
  );
}

/** Cancels the earned make-ups of `childIds` whose report of an upcoming class no longer exists. */
export function cancelMakeupsWithoutReport(scope: SchoolScope, childIds: readonly string[]): Promise<void> {
  return cancelMakeups(
    scope,
    sql`${isAnyId('childId', childIds)} and not is_granted
      and (select starts_at from classes where id = makeups.missed_class_id) > ${scope.now}
      and not exists (
        select from attendance a
        where a.class_id = makeups.missed_class_id and a.child_id = makeups.child_id and a.reported_at is not null)`,
  );
}

/** Cancels the unbooked make-ups that were granted for cancelled classes which now take place. */
export function cancelGrantsOfRestoredClasses(
  scope: SchoolScope,
  classIds: readonly string[],
): Promise<void> {
  return cancelMakeups(
    scope,
    sql`${isAnyId('missedClassId', classIds)} and is_granted and status = 'available' and not exists (
      select from attendance a where a.class_id = makeups.missed_class_id and a.child_id = makeups.child_id)`,
  );
}

/** Removes the guests from the rosters of `classIds`, so collect the recipients of a notice first. */
export function returnMakeupsOfCancelledClasses(
  scope: SchoolScope,
  classIds: readonly string[],
): Promise<void> {
  return returnBookings(scope, isAnyId('targetClassId', classIds));
}

/** Returns the bookings of `childIds` in upcoming classes for which they are now enrolled. */
export function returnRedundantBookings(scope: SchoolScope, childIds: readonly string[]): Promise<void> {
  return returnBookings(
    scope,
    sql`${isAnyId('childId', childIds)} and status = 'booked' and ${isUnspent(scope)} and exists (
      select from class_rosters r
      where r.class_id = makeups.target_class_id and r.child_id = makeups.child_id and not r.is_guest
        and ${isAnyId('r.childId', childIds)})`,
  );
}
