import type { joinCodesRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const joinCodesCases: RouteCases<typeof joinCodesRoutes> = {};
