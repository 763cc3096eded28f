import type { notificationsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const notificationsCases: RouteCases<typeof notificationsRoutes> = {};
