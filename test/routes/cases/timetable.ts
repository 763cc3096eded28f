import type { timetableRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const timetableCases: RouteCases<typeof timetableRoutes> = {};
