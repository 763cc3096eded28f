import type { schoolsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const schoolsCases: RouteCases<typeof schoolsRoutes> = {};
