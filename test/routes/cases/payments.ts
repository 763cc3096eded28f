import type { paymentsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const paymentsCases: RouteCases<typeof paymentsRoutes> = {};
