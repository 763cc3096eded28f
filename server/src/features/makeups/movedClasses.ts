import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import { buildExpiryColumns } from './expressions';
import { issueMakeupsOfPostponedClasses } from './issueMakeups';

/** Moves the deadline of make-ups whose missed class is now on a later date. */
async function extendMakeups(scope: SchoolScope, classIds: readonly string[]): Promise<void> {
  const windowEnd = sql<string>`(
    select c.date + g.makeup_window_days from classes c join groups g on g.id = c.group_id
    where c.id = makeups.missed_class_id)`;
  await scope.db
    .updateTable('makeups')
    .set(buildExpiryColumns(scope, windowEnd))
    .where(isAnyId('missedClassId', classIds))
    .where('status', 'in', ['available', 'booked'])
    .where('lastDate', '<', windowEnd)
    .execute();
}

/** Reverts the unmarked bookings that were spent when their class started, before it was postponed. */
async function reopenBookings({ db, now }: SchoolScope, classIds: readonly string[]): Promise<void> {
  await sql`
    update makeups m set status = 'booked' from classes c
    where ${isAnyId('c.id', classIds)} and c.starts_at > ${now} and m.target_class_id = c.id and m.status = 'used'
      and not exists (select from attendance where class_id = c.id and child_id = m.child_id and source = 'teacher')
  `.execute(db);
}

export async function updateMakeupsOfMovedClasses(
  scope: SchoolScope,
  classIds: readonly string[],
): Promise<void> {
  await extendMakeups(scope, classIds);
  await reopenBookings(scope, classIds);
  await issueMakeupsOfPostponedClasses(scope, classIds);
}
