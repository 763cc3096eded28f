import type { privacyRoutes } from '@attendance/contract';
import { FIXTURE_PASSWORD as password } from '../../../dev/fixtures/userFixture';
import type { RouteCases } from '../routeCase';

export const privacyCases: RouteCases<typeof privacyRoutes> = {
  exportOwnData: { target: 'caller', buildArgs: () => ({ password }) },
  listSoleAdminSchools: { target: 'caller', buildArgs: () => ({}) },
  deleteAccount: { target: 'caller', buildArgs: () => ({ password }) },
  deleteSchool: {
    target: 'object',
    buildArgs: async ({ server, school, admin, guardian }) => {
      await school.addMembership(guardian, 'admin');
      await server.call(admin, 'revokeRole', { membershipId: admin.membershipId });
      return { schoolId: school.id, password, isConfirmed: true };
    },
  },
  exportFamily: { target: 'object', buildArgs: ({ guardian: { guardianId } }) => ({ guardianId }) },
  previewAnonymisation: { target: 'object', buildArgs: ({ guardian: { guardianId } }) => ({ guardianId }) },
  anonymiseFamily: {
    target: 'object',
    buildArgs: async ({ server, admin, guardian, enrolment }) => {
      await server.call(admin, 'withdrawEnrolment', { enrolmentId: enrolment.id });
      return { guardianId: guardian.guardianId, isConfirmed: true };
    },
  },
  deleteVisitorRequest: {
    target: 'object',
    buildArgs: async ({ school, group }) => {
      const request = await school.insertRow('enrolmentRequests', {
        groupId: group.id,
        childName: 'Maja Lis',
        status: 'rejected',
        createdAt: school.now,
        decidedAt: school.now,
      });
      return { requestId: request.id };
    },
  },
};
