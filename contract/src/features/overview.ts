import { defineRoute } from '../core/route';

export const overviewRoutes = {
  startGuardianPreview: defineRoute({
    method: 'POST',
    path: '/api/guardians/:guardianId/previews',
    summary: "Record in the audit log that the caller opens a guardian's preview",
    access: ['admin'],
    isAllowedAfterTrial: true,
  }),
};
