import type { FamilyClass } from '@attendance/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { MemberScope } from '../../core/access/memberScope';
import { canAccessChild } from '../../core/access/objectRules';
import { requireFound } from '../../core/errors';
import type { Serializable } from '../../core/http/implementRoute';
import { toLocalInstant } from '../../core/timeZone';
import { getNoticeDeadline, selectMakeups } from '../makeups';
import type { ClassSummaryRow } from '../timetable';

/** Includes every child on the roster whom the member can access, or only `childId` when it is given. */
export async function getFamilyClass(
  scope: MemberScope,
  summary: ClassSummaryRow,
  childId: string | null,
): Promise<Serializable<FamilyClass>> {
  const deadline = getNoticeDeadline(summary.startsAt);
  const childMakeups = selectMakeups(scope).where(
    'makeups.childId',
    '=',
    sql<string>`class_rosters.child_id`,
  );
  const participations = await scope.db
    .selectFrom('classRosters')
    .innerJoin('children', 'children.id', 'classRosters.childId')
    .leftJoin('attendance', (join) =>
      join.on('attendance.classId', '=', summary.id).onRef('attendance.childId', '=', 'children.id'),
    )
    .select([
      'children.id as childId',
      'children.name as childName',
      'attendance.status',
      sql<boolean>`attendance.reported_at is not null and attendance.status in ('excused', 'absent')`.as(
        'isReported',
      ),
      sql<boolean>`(attendance.reported_at > ${deadline}) is true`.as('isReportLate'),
      jsonObjectFrom(childMakeups.where('makeups.missedClassId', '=', summary.id)).as('makeup'),
      jsonObjectFrom(childMakeups.where('makeups.targetClassId', '=', summary.id)).as('booking'),
    ])
    .where('classRosters.classId', '=', summary.id)
    .where(canAccessChild(scope))
    .$if(childId !== null, (query) => query.where('children.id', '=', childId))
    .orderBy('children.name')
    .execute();
  requireFound(participations[0], 'Child');
  const makeupDeadline = toLocalInstant(deadline, scope.school.timeZone);
  return { ...summary, makeupDeadline, participations };
}
