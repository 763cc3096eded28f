import type { idCardRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const idCardCases: RouteCases<typeof idCardRoutes> = {};
