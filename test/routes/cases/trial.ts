import type { trialRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const trialCases: RouteCases<typeof trialRoutes> = {};
