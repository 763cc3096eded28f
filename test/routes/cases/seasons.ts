import { addDays, type seasonsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const seasonsCases: RouteCases<typeof seasonsRoutes> = {
  copySeason: {
    target: 'object',
    buildArgs: ({ school, group }) => ({
      firstDate: addDays(school.today, 200),
      lastDate: addDays(school.today, 500),
      groups: [{ groupId: group.id, name: 'Balet 2027/28', monthlyPrice: 22_000 }],
      includesChildren: true,
    }),
  },
};
