import { scheduleRoutes } from './schedules';

export * from './classSummary';
export * from './daysOff';
export * from './schedules';

export const timetableErrors = { class_time_skipped: 400 } as const;

export const timetableRoutes = { ...scheduleRoutes };
