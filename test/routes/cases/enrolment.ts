import type { enrolmentRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const enrolmentCases: RouteCases<typeof enrolmentRoutes> = {};
