import type { groupsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const groupsCases: RouteCases<typeof groupsRoutes> = {};
