import type { attendanceRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const attendanceCases: RouteCases<typeof attendanceRoutes> = {};
