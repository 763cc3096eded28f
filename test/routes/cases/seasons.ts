import type { seasonsRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const seasonsCases: RouteCases<typeof seasonsRoutes> = {
  copySeason: {
    target: 'object',
    buildArgs: ({ group }) => ({
      firstDate: '2027-09-01',
      lastDate: '2028-06-30',
      groups: [{ groupId: group.id, name: 'Balet 2027/28', monthlyPrice: 22_000 }],
      includesChildren: true,
    }),
  },
};
