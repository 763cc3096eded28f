import type { calendarFeedRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const calendarFeedCases: RouteCases<typeof calendarFeedRoutes> = {};
