import type { ClashOverride, ClassInput, NewClassInput, SubstituteInput } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds } from '../../core/db/queryHelpers';
import { requireFound } from '../../core/errors';
import { reconcileMovedClasses } from '../../features/attendance';
import { cancelGrantsOfRestoredClasses, returnMakeupsOfCancelledClasses } from '../../features/makeups';
import * as timetable from '../../features/timetable';
import { announceChange } from './announceChange';
import * as templates from './noticeTemplates';
import { listRecipients } from './recipients';

export function loadClassSummary(scope: SchoolScope, classId: string): Promise<timetable.ClassSummaryRow> {
  return timetable.selectClassSummaries(scope).where('classes.id', '=', classId).executeTakeFirstOrThrow();
}

export async function createClass(scope: SchoolScope, input: NewClassInput): Promise<{ id: string }> {
  const classIds = await timetable.insertClasses(scope, [{ ...input, seriesId: null }]);
  await timetable.assertClassesCanBeHeld(scope, classIds, input);
  await announceChange(scope, classIds, templates.CLASS_ADDED);
  return { id: requireFound(classIds[0], 'Class') };
}

export async function updateClass(
  scope: SchoolScope,
  current: timetable.ClassRow,
  input: ClassInput,
): Promise<void> {
  const previous = await loadClassSummary(scope, current.id);
  const previousRecipients = await listRecipients(scope, [current.id]);
  const movedIds = await timetable.moveSingleClass(scope, { current, slot: input });
  await timetable.assertClassesCanBeHeld(scope, movedIds, input);
  await announceChange(scope, movedIds, templates.createClassMovedTemplate(previous), previousRecipients);
  await reconcileMovedClasses(scope, movedIds);
}

export async function cancelClass(scope: SchoolScope, classId: string, reason: string | null): Promise<void> {
  const cancelledIds = await timetable.cancelClasses(scope, [classId], { cancellationReason: reason });
  // Returning a make-up takes its guest off the roster, so the announcement comes first.
  await announceChange(scope, cancelledIds, templates.CLASS_CANCELLED);
  await returnMakeupsOfCancelledClasses(scope, cancelledIds);
}

/** Checks, announces and reconciles classes that take place again. */
export async function completeRestoration(
  scope: SchoolScope,
  classIds: readonly string[],
  template: templates.NoticeTemplate,
  override: ClashOverride,
): Promise<void> {
  await timetable.assertClassesCanBeHeld(scope, classIds, override);
  await announceChange(scope, classIds, template);
  await cancelGrantsOfRestoredClasses(scope, classIds);
  await reconcileMovedClasses(scope, classIds);
}

export async function restoreClass(
  scope: SchoolScope,
  current: timetable.ClassRow,
  override: ClashOverride,
): Promise<void> {
  if (current.status === 'cancelled') {
    await timetable.restoreClasses(scope, [current]);
    await completeRestoration(scope, [current.id], templates.CLASS_RESTORED, override);
  }
}

export async function setSubstitute(
  scope: SchoolScope,
  firstClass: timetable.ClassRow,
  { teacherId, lastDate, allowsClashes }: SubstituteInput,
): Promise<void> {
  if (teacherId) {
    await timetable.assertCurrentTeacher(scope, teacherId);
  }
  const classIds = getIds(await timetable.lockCoveredClasses(scope, firstClass, lastDate));
  const previousRecipients = await listRecipients(scope, classIds);
  const changedIds = await timetable.assignSubstitute(scope, classIds, teacherId);
  if (!allowsClashes) {
    await timetable.assertNoClashes(scope, changedIds, ['teacher']);
  }
  await announceChange(scope, changedIds, templates.SUBSTITUTE_CHANGED, previousRecipients);
}
