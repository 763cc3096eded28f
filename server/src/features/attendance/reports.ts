import { sql } from 'kysely';
import type { MemberScope } from '../../core/access/memberScope';

/** Stores reports for `classIds`, and returns those in which the child was not yet reported absent. */
export async function storeAbsenceReports(
  { db, member, now }: MemberScope,
  childId: string,
  classIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ classId: string }>`
    insert into attendance (class_id, child_id, status, source, marked_by, marked_at, reported_at)
    select unnest(${classIds}::uuid[]), ${childId}, 'excused', 'guardian', ${member.id}, ${now}, ${now}
    on conflict (class_id, child_id) do update
      set status = excluded.status, source = excluded.source, marked_by = excluded.marked_by,
        marked_at = excluded.marked_at, reported_at = excluded.reported_at
      where attendance.reported_at is null or attendance.status in ('present', 'makeup')
    returning class_id`.execute(db);
  return rows.map(({ classId }) => classId);
}

/** Returns false when there was no report to delete. */
export async function deleteAbsenceReport(
  { db }: MemberScope,
  childId: string,
  classId: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('attendance')
    .where('classId', '=', classId)
    .where('childId', '=', childId)
    .where('reportedAt', 'is not', null)
    .where('status', 'in', ['excused', 'absent'])
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
