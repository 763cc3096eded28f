import type { billingRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const billingCases: RouteCases<typeof billingRoutes> = {};
