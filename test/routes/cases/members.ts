import type { membersRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const membersCases: RouteCases<typeof membersRoutes> = {
  listMembers: { target: 'caller', buildArgs: () => ({}) },
  listTeachers: { target: 'caller', buildArgs: () => ({}) },
};
