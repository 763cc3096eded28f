import type { filesRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const filesCases: RouteCases<typeof filesRoutes> = {};
