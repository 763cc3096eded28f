import type { absencesRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const absencesCases: RouteCases<typeof absencesRoutes> = {};
