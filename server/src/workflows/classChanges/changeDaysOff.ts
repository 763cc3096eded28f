import type { ClashOverride, DayOffInput } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { returnMakeupsOfCancelledClasses } from '../../features/makeups';
import { publishChange } from '../../features/notifications';
import { insertDaysOff, removeDayOff, type DayOffRow } from '../../features/timetable';
import { announceChange } from './announceChange';
import { completeRestoration } from './changeClass';
import { DAY_OFF_REMOVED, DAYS_OFF_ADDED } from './noticeTemplates';

// Schedules also show days off that cancel none of their classes, so the whole school is refreshed.

export async function createDaysOff(
  scope: SchoolScope,
  daysOff: DayOffInput[],
): Promise<{ classCount: number }> {
  const cancelledIds = await insertDaysOff(scope, daysOff);
  await announceChange(scope, cancelledIds, DAYS_OFF_ADDED);
  await returnMakeupsOfCancelledClasses(scope, cancelledIds);
  publishChange(scope, 'classes');
  return { classCount: cancelledIds.length };
}

export async function deleteDayOff(
  scope: SchoolScope,
  dayOff: DayOffRow,
  override: ClashOverride,
): Promise<void> {
  await completeRestoration(scope, await removeDayOff(scope, dayOff), DAY_OFF_REMOVED, override);
  publishChange(scope, 'classes');
}
