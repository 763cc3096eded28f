import type { MemberScope } from '../../core/access/memberScope';
import { canAccessChild, canAccessClass } from '../../core/access/objectRules';
import { requireFound } from '../../core/errors';
import { selectClassSummaries, type ClassSummaryRow } from '../timetable';

export interface Participation {
  classId: string;
  childId: string;
}

export async function loadClassSummary(scope: MemberScope, classId: string): Promise<ClassSummaryRow> {
  const query = selectClassSummaries(scope).where('classes.id', '=', classId).where(canAccessClass(scope));
  return requireFound(await query.executeTakeFirst(), 'Class');
}

/** Requires that the member can access the child, and that the child is on the class's roster. */
export async function loadParticipation(
  scope: MemberScope,
  { classId, childId }: Participation,
): Promise<Participation> {
  const entry = await scope.db
    .selectFrom('classRosters')
    .innerJoin('children', 'children.id', 'classRosters.childId')
    .select('children.id')
    .where('classRosters.classId', '=', classId)
    .where('classRosters.childId', '=', childId)
    .where(canAccessChild(scope))
    .executeTakeFirst();
  return { classId, childId: requireFound(entry, 'Class').id };
}
