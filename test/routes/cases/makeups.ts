import type { makeupsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const makeupsCases: RouteCases<typeof makeupsRoutes> = {};
