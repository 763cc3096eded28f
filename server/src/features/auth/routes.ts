import { routes } from '@attendance/contract';
import { ApiError } from '../../core/errors';
import { implementPublicRoute, implementUserRoute } from '../../core/http/implementRoute';
import { getAccount } from './getAccount';
import { verifyPassword } from './passwords';
import { clearRefreshCookie, moveRefreshTokenToCookie, readRefreshCookie } from './refreshCookie';
import { registerUser } from './registerUser';
import { endSession, refreshSession, startSession } from './sessions';

export const authRoutes = [
  implementPublicRoute(routes.register, async ({ input, reply }, services) => {
    const verifiedPassword = await registerUser(services, input);
    const grant = await startSession(services, verifiedPassword, input.deviceName);
    return input.refreshTransport === 'cookie'
      ? moveRefreshTokenToCookie(grant, reply, services.settings)
      : grant;
  }),

  implementPublicRoute(routes.signIn, async ({ input, reply }, services) => {
    const verifiedPassword = await verifyPassword(
      services.unscopedDb,
      { email: input.email },
      input.password,
    );
    if (!verifiedPassword) {
      throw new ApiError('invalid_credentials', 'The email or password is incorrect');
    }
    const grant = await startSession(services, verifiedPassword, input.deviceName);
    return input.refreshTransport === 'cookie'
      ? moveRefreshTokenToCookie(grant, reply, services.settings)
      : grant;
  }),

  implementPublicRoute(routes.refreshSession, async ({ input, request, reply }, services) => {
    const grant = await refreshSession(services, input.refreshToken ?? readRefreshCookie(request));
    return input.refreshToken ? grant : moveRefreshTokenToCookie(grant, reply, services.settings);
  }),

  implementPublicRoute(routes.signOut, async ({ input, request, reply }, { unscopedDb }) => {
    await endSession(unscopedDb, input.refreshToken ?? readRefreshCookie(request));
    clearRefreshCookie(reply);
  }),

  implementUserRoute(routes.getAccount, ({ unscopedDb, user, now }) => getAccount(unscopedDb, user.id, now)),
];
