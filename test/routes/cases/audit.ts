import type { auditRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const auditCases: RouteCases<typeof auditRoutes> = {};
