import type { privacyRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const privacyCases: RouteCases<typeof privacyRoutes> = {};
