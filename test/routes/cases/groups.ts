import type { groupsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

const groupValues = {
  name: 'Jazz',
  capacity: 10,
  monthlyPrice: 18_000,
  makeupWindowDays: 30,
  firstDate: '2026-09-01',
};

export const groupsCases: RouteCases<typeof groupsRoutes> = {
  listGroups: { target: 'caller', buildArgs: () => ({}) },
  createGroup: { target: 'caller', buildArgs: () => groupValues },
  updateGroup: { target: 'object', buildArgs: ({ group }) => ({ ...groupValues, groupId: group.id }) },
};
