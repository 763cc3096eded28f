import type { accountRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const accountCases: RouteCases<typeof accountRoutes> = {};
