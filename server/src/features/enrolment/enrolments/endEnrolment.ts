import { addDays } from '@attendance/contract';
import { sql } from 'kysely';
import { runInSchool, type SchoolScope } from '../../../core/access/schoolScope';
import { lockSchool } from '../../../core/db/lockSchool';
import { defineSweep } from '../../../core/jobs/job';
import { rebalanceWaitingList } from '../capacity/waitingList';

/**
 * Frees the place at once. The child stays on today's roster if that class has started or is marked,
 * so that no history is lost. Returns false if the enrolment was no longer active.
 */
export async function endEnrolmentNow(
  { db, now, today }: SchoolScope,
  enrolmentId: string,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    update enrolments e set withdrawn_at = ${now}, is_release_pending = false,
      last_date = greatest(e.first_date - 1, ${today}::date - 1, (
        select max(c.date) from classes c
        where c.group_id = e.group_id and c.date = ${today} and c.status <> 'cancelled'
          and (c.starts_at <= ${now} or exists (
            select from attendance a where a.class_id = c.id and a.child_id = e.child_id and a.source = 'teacher'))
      ))
    where e.id = (select id from active_enrolments(${today}) where id = ${enrolmentId})`.execute(db);
  return Number(numAffectedRows) > 0;
}

/** The child keeps the place until the day before `date`. The sweep then offers it. */
export async function endEnrolmentBefore(
  { db }: SchoolScope,
  enrolmentId: string,
  date: string,
): Promise<void> {
  await db
    .updateTable('enrolments')
    .set({ lastDate: addDays(date, -1), isReleasePending: true })
    .where('id', '=', enrolmentId)
    .execute();
}

async function releasePlaces(scope: SchoolScope, groupId: string): Promise<void> {
  await lockSchool(scope);
  const { numUpdatedRows } = await scope.db
    .updateTable('enrolments')
    .set({ isReleasePending: false })
    .where('groupId', '=', groupId)
    .where('isReleasePending', '=', true)
    .where('lastDate', '<', scope.today)
    .executeTakeFirstOrThrow();
  await rebalanceWaitingList(scope, groupId, Number(numUpdatedRows));
}

export const releaseMovedPlacesSweep = defineSweep('releaseMovedPlaces', async (services) => {
  const groups = await services.unscopedDb
    .selectFrom('enrolments')
    .innerJoin('schools', 'schools.id', 'schoolId')
    .select(['schoolId', 'groupId'])
    .distinct()
    .where(sql<boolean>`is_release_pending`)
    .where(
      'lastDate',
      '<',
      sql<string>`(${services.clock.now()}::timestamptz at time zone schools.time_zone)::date`,
    )
    .execute();
  for (const { schoolId, groupId } of groups) {
    await runInSchool(services, schoolId, (scope) => releasePlaces(scope, groupId));
  }
});
