import type { familiesRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const familiesCases: RouteCases<typeof familiesRoutes> = {};
