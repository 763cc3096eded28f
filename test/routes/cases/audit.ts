import type { auditRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const auditCases: RouteCases<typeof auditRoutes> = {
  listAuditEvents: {
    target: 'caller',
    buildArgs: async ({ server, admin, guardian: { guardianId } }) => {
      await server.call(admin, 'startGuardianPreview', { guardianId });
      return { kind: 'data' };
    },
  },
};
