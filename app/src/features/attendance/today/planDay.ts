import { addDays, ATTENDANCE_LIMITS, type LocalInstant, type TeacherClass } from '@attendance/contract';

export interface DayPlan {
  /** The class in progress, or else the next one, which may be on a later date. */
  currentClass: TeacherClass | undefined;
  /** Today's classes, `currentClass` included. */
  todayClasses: TeacherClass[];
  /** The classes of the next date after today that has any. */
  nextDayClasses: TeacherClass[];
  /** The classes of the past days with a child still unmarked, the latest first. */
  overdueClasses: TeacherClass[];
}

export function hasUnmarkedChildren(item: TeacherClass): boolean {
  return (
    item.status !== 'cancelled' && item.markedCount + item.awayCount < item.enrolledCount + item.guestCount
  );
}

/** `classes` are in the order of their start. */
export function planDay(classes: TeacherClass[], now: LocalInstant): DayPlan {
  const firstOverdueDate = addDays(now.date, -ATTENDANCE_LIMITS.prefetchedPastDays);
  const nextDate = classes.find(({ date }) => date > now.date)?.date;
  return {
    currentClass: classes.find(
      ({ status, endsAt }) => status !== 'cancelled' && Date.parse(endsAt) > Date.parse(now.instant),
    ),
    todayClasses: classes.filter(({ date }) => date === now.date),
    nextDayClasses: classes.filter(({ date }) => date === nextDate),
    overdueClasses: classes
      .filter((item) => item.date >= firstOverdueDate && item.date < now.date && hasUnmarkedChildren(item))
      .reverse(),
  };
}
