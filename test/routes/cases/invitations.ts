import type { invitationsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const invitationsCases: RouteCases<typeof invitationsRoutes> = {};
