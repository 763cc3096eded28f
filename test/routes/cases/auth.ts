import type { authRoutes } from '@attendance/contract';
import { FIXTURE_PASSWORD } from '../../../dev/fixtures/userFixture';
import type { RouteCases, Scenario } from '../routeCase';

async function startSession({ server, guardian }: Scenario) {
  const { refreshToken } = await server.call(null, 'signIn', {
    email: guardian.email,
    password: FIXTURE_PASSWORD,
  });
  return { refreshToken };
}

export const authCases: RouteCases<typeof authRoutes> = {
  register: {
    target: 'caller',
    buildArgs: ({ guardian }) => ({
      displayName: 'Ewa Lis',
      email: `new.${guardian.email}`,
      password: FIXTURE_PASSWORD,
    }),
  },
  signIn: {
    target: 'caller',
    buildArgs: ({ guardian }) => ({ email: guardian.email, password: FIXTURE_PASSWORD }),
  },
  refreshSession: { target: 'caller', buildArgs: startSession },
  signOut: { target: 'caller', buildArgs: startSession },
  getAccount: { target: 'caller', buildArgs: () => ({}) },
};
