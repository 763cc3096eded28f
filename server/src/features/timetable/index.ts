import type { Feature } from '../../core/feature';
import { timetableRoutes } from './routes';

export { cancelClasses, restoreClasses } from './cancelClasses';
export { assertClassesCanBeHeld, assertNoClashes } from './classChecks';
export {
  isClassInRange,
  selectChildClasses,
  selectClassSummaries,
  selectTeacherClasses,
  selectUpcomingChildClasses,
  type ClassSummaryRow,
} from './classSummaries';
export { insertDaysOff, removeDayOff } from './daysOff';
export { insertClasses, insertSeries } from './insertClasses';
export { lockClass, lockClasses, lockDayOff, lockSeries } from './locks';
export { moveSingleClass } from './moveClasses';
export { lockSeriesTail, moveSeriesTail } from './moveSeries';
export { assertClassDeletable, assertSeriesDeletable, deleteOrCancelClasses } from './removeClasses';
export type { ClassRow, DayOffRow, SeriesRow } from './rows';
export { assertValidSeriesEnd, extendSeries, truncateSeries } from './seriesDates';
export { listSeriesParts } from './seriesParts';
export {
  assertCurrentTeacher,
  assignSubstitute,
  lockCoveredClasses,
  unassignSubstituteTeachers,
} from './substitutes';

export const timetableFeature: Feature = { routes: timetableRoutes };
