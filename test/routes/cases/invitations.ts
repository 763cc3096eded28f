import type { invitationsRoutes } from '@attendance/contract';
import { readMailToken } from '../../support/mailTokens';
import type { RouteCases, Scenario } from '../routeCase';

async function addStaffInvitation({ school, admin }: Scenario) {
  const invitation = await school.insertRow('invitations', {
    email: `olga.${admin.email}`,
    role: 'teacher',
    expiresAt: school.now,
  });
  return { invitationId: invitation.id };
}

async function mailInvitation({ server, admin }: Scenario) {
  const email = `invited.${admin.email}`;
  await server.call(admin, 'inviteStaff', { email, role: 'teacher' });
  return { token: await readMailToken(server, email, 'invitation') };
}

export const invitationsCases: RouteCases<typeof invitationsRoutes> = {
  inviteGuardians: {
    target: 'object',
    buildArgs: ({ guardian }) => ({ guardianIds: [guardian.guardianId] }),
  },
  inviteStaff: {
    target: 'object',
    buildArgs: ({ group }) => ({ email: 'olga@example.com', role: 'teacher', groupIds: [group.id] }),
  },
  listStaffInvitations: { target: 'caller', buildArgs: () => ({}) },
  resendInvitation: { target: 'object', buildArgs: addStaffInvitation },
  revokeInvitation: { target: 'object', buildArgs: addStaffInvitation },
  previewInvitation: { target: 'caller', buildArgs: mailInvitation },
  acceptInvitation: { target: 'caller', buildArgs: mailInvitation },
};
