import type { exportsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const exportsCases: RouteCases<typeof exportsRoutes> = {};
