import type { seasonsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const seasonsCases: RouteCases<typeof seasonsRoutes> = {};
