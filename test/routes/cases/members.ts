import type { membersRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const membersCases: RouteCases<typeof membersRoutes> = {
  listMembers: { target: 'caller', buildArgs: () => ({}) },
  listTeachers: { target: 'caller', buildArgs: () => ({}) },
  grantRole: {
    target: 'object',
    buildArgs: ({ guardian }) => ({ userId: guardian.userId, role: 'teacher' }),
  },
  revokeRole: { target: 'object', buildArgs: ({ teacher }) => ({ membershipId: teacher.membershipId }) },
  removeMember: { target: 'object', buildArgs: ({ guardian }) => ({ userId: guardian.userId }) },
};
