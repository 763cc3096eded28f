import { classRoutes } from './classes';
import { dayOffRoutes } from './daysOff';
import { scheduleRoutes } from './schedules';
import { seriesRoutes } from './series';

export * from './clashes';
export * from './classes';
export * from './classSummary';
export * from './daysOff';
export * from './schedules';
export * from './series';

export const timetableErrors = {
  class_time_skipped: 400,
  class_time_in_past: 409,
  class_clash: 409,
  class_not_editable: 409,
  class_has_marks: 409,
  class_not_deletable: 409,
  class_outside_group_dates: 409,
  class_group_archived: 409,
  class_room_archived: 409,
  series_empty: 409,
  series_has_history: 409,
} as const;

export const timetableRoutes = { ...scheduleRoutes, ...classRoutes, ...seriesRoutes, ...dayOffRoutes };
