import type { accountRoutes } from '@attendance/contract';
import { FIXTURE_PASSWORD } from '../../../dev/fixtures/userFixture';
import { readMailToken } from '../../support/mailTokens';
import type { RouteCases } from '../routeCase';

const newPassword = 'zielony-parasol-7';

export const accountCases: RouteCases<typeof accountRoutes> = {
  updateProfile: { target: 'caller', buildArgs: () => ({ displayName: 'Ewa Lis' }) },
  updateMailPreferences: { target: 'caller', buildArgs: () => ({ language: 'en' }) },
  changePassword: { target: 'caller', buildArgs: () => ({ currentPassword: FIXTURE_PASSWORD, newPassword }) },
  listSessions: { target: 'caller', buildArgs: () => ({}) },
  revokeSession: {
    target: 'object',
    buildArgs: async ({ server, guardian }) => {
      const [session] = await server.call(guardian, 'listSessions');
      return { sessionId: session!.id };
    },
  },
  requestPasswordReset: { target: 'caller', buildArgs: ({ guardian }) => ({ email: guardian.email }) },
  resetPassword: {
    target: 'caller',
    buildArgs: async ({ server, guardian: { email } }) => {
      await server.call(null, 'requestPasswordReset', { email });
      return { token: await readMailToken(server, email, 'reset-password'), newPassword };
    },
  },
};
