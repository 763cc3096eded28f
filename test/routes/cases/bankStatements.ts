import type { bankStatementsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const bankStatementsCases: RouteCases<typeof bankStatementsRoutes> = {};
