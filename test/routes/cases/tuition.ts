import type { tuitionRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const tuitionCases: RouteCases<typeof tuitionRoutes> = {};
