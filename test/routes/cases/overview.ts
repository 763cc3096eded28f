import type { overviewRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const overviewCases: RouteCases<typeof overviewRoutes> = {
  startGuardianPreview: {
    target: 'object',
    buildArgs: ({ guardian }) => ({ guardianId: guardian.guardianId }),
  },
};
