import type { importsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const importsCases: RouteCases<typeof importsRoutes> = {};
