import { calculatePercent, LIMITS, type ChildAttendance } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { Serializable } from '../../core/http/implementRoute';
import { selectOpenMakeups } from '../makeups';
import { selectClassSummaries } from '../timetable';

export async function getChildAttendance(
  scope: SchoolScope,
  childId: string,
): Promise<Serializable<ChildAttendance>> {
  const { db, now } = scope;
  const counts = await db
    .selectFrom(sql<{ childId: string; isAttended: boolean }>`counted_attendance(${now})`.as('records'))
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('isAttended', '=', true).as('attendedCount'),
      fn.countAll<number>().as('markedCount'),
    ])
    .where('childId', '=', childId)
    .executeTakeFirstOrThrow();
  const isUpcomingAbsence = sql<boolean>`(classes.starts_at > ${now} and attendance.reported_at is not null
    and attendance.status in ('excused', 'absent'))`;
  const records = selectClassSummaries(scope)
    .innerJoin('attendance', 'attendance.classId', 'classes.id')
    .select('attendance.status as attendanceStatus')
    .where('attendance.childId', '=', childId)
    .where('classes.status', '!=', 'cancelled')
    .limit(LIMITS.pageSize);
  return {
    ...counts,
    percent: calculatePercent(counts.attendedCount, counts.markedCount),
    latestRecords: await records
      .where(({ not }) => not(isUpcomingAbsence))
      .orderBy('classes.startsAt', 'desc')
      .execute(),
    upcomingAbsences: await records.where(isUpcomingAbsence).orderBy('classes.startsAt').execute(),
    makeups: await selectOpenMakeups(scope).where('makeups.childId', '=', childId).execute(),
  };
}
