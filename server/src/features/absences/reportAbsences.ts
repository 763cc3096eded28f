import type { AbsenceReport, ScheduleRange } from '@attendance/contract';
import type { MemberScope } from '../../core/access/memberScope';
import { lockSchool } from '../../core/db/lockSchool';
import { getIds, isAnyId } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';
import { deleteAbsenceReport, storeAbsenceReports } from '../attendance';
import {
  areFreedSeatsTaken,
  cancelEarnedMakeup,
  getNoticeDeadline,
  issueEarnedMakeups,
  releaseBookings,
} from '../makeups';
import { publishChange } from '../notifications';
import { isClassInRange, lockClass, lockClasses, type ClassRow } from '../timetable';
import { loadParticipation, type Participation } from './access';

async function lockUpcomingClass(scope: MemberScope, participation: Participation): Promise<ClassRow> {
  const { classId } = participation;
  const lockedClass = await lockClass(scope, classId);
  // A concurrent request may have cancelled the child's booking while this one waited for the locks.
  await loadParticipation(scope, participation);
  if (lockedClass.status === 'cancelled') {
    throw new ApiError('absence_class_cancelled', `Class ${classId} is cancelled`);
  }
  if (lockedClass.startsAt <= scope.now) {
    throw new ApiError('absence_class_started', 'Class already started');
  }
  return lockedClass;
}

/** A timely report earns an enrolled child a make-up, and cancels a guest's booking instead. */
async function reportClasses(
  scope: MemberScope,
  childId: string,
  classes: ClassRow[],
): Promise<AbsenceReport> {
  const classIds = classes.map(({ id }) => id);
  const timelyIds = classes
    .filter(({ startsAt }) => scope.now <= getNoticeDeadline(startsAt))
    .map(({ id }) => id);
  const releasedIds = await releaseBookings(scope, childId, timelyIds);
  const reportedIds = await storeAbsenceReports(
    scope,
    childId,
    classIds.filter((id) => !releasedIds.includes(id)),
  );
  const makeupCount = await issueEarnedMakeups(
    scope,
    childId,
    reportedIds.filter((id) => timelyIds.includes(id)),
  );
  publishChange(scope, 'attendance', { classIds, childIds: [childId] });
  return { classCount: classes.length, makeupCount };
}

export async function reportAbsence(
  scope: MemberScope,
  participation: Participation,
): Promise<AbsenceReport> {
  return reportClasses(scope, participation.childId, [await lockUpcomingClass(scope, participation)]);
}

export async function reportAbsenceRange(
  scope: MemberScope,
  childId: string,
  range: ScheduleRange,
): Promise<AbsenceReport> {
  await lockSchool(scope);
  const classesInRange = await scope.db
    .selectFrom('classRosters')
    .innerJoin('classes', 'classes.id', 'classRosters.classId')
    .select('classes.id')
    .where('classRosters.childId', '=', childId)
    .where(isClassInRange(range))
    .execute();
  const lockedClasses = await lockClasses(scope, isAnyId('id', getIds(classesInRange)));
  const classes = lockedClasses.filter(
    ({ status, startsAt }) => status !== 'cancelled' && startsAt > scope.now,
  );
  if (classes.length === 0) {
    throw new ApiError(
      'absence_range_empty',
      `Child ${childId} has no upcoming class from ${range.firstDate} to ${range.lastDate}`,
    );
  }
  return reportClasses(scope, childId, classes);
}

export async function undoAbsence(scope: MemberScope, participation: Participation): Promise<void> {
  const { classId, childId } = participation;
  await lockUpcomingClass(scope, participation);
  const isSeatTaken = await areFreedSeatsTaken(scope, classId);
  if (!(await deleteAbsenceReport(scope, childId, classId))) {
    return;
  }
  if (isSeatTaken) {
    throw new ApiError('absence_seat_taken', `Make-up guests have filled class ${classId}`);
  }
  const bookedClassId = await cancelEarnedMakeup(scope, childId, classId);
  publishChange(scope, 'attendance', {
    classIds: bookedClassId ? [classId, bookedClassId] : [classId],
  });
}
