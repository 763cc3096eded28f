import { MAX_LISTED_SESSIONS, routes } from '@attendance/contract';
import { ApiError } from '../../core/errors';
import { implementPublicRoute, implementUserRoute } from '../../core/http/implementRoute';
import { confirmPassword, replacePassword, requestPasswordReset, revokeSession } from '../auth';

export const accountRoutes = [
  implementUserRoute(routes.updateProfile, async ({ unscopedDb, user, input }) => {
    await unscopedDb.updateTable('users').set(input).where('id', '=', user.id).execute();
  }),

  implementUserRoute(routes.updateMailPreferences, async ({ unscopedDb, user, input }) => {
    await unscopedDb
      .updateTable('users')
      .set((eb) => ({
        language: input.language ?? eb.ref('language'),
        isPostMailEnabled: input.isPostMailEnabled ?? eb.ref('isPostMailEnabled'),
      }))
      .where('id', '=', user.id)
      .execute();
  }),

  implementUserRoute(routes.changePassword, async ({ unscopedDb, user, input }) => {
    await confirmPassword(unscopedDb, user.id, input.currentPassword);
    await replacePassword(unscopedDb, {
      userId: user.id,
      newPassword: input.newPassword,
      retainedSessionId: user.sessionId,
    });
  }),

  implementUserRoute(routes.listSessions, ({ unscopedDb, user, now }) =>
    unscopedDb
      .selectFrom('sessions')
      .select((eb) => [
        'id',
        'deviceName',
        'lastUsedAt',
        eb('id', '=', user.sessionId).$castTo<boolean>().as('isCurrent'),
      ])
      .where('userId', '=', user.id)
      .where('expiresAt', '>', now)
      .orderBy('isCurrent', 'desc')
      .orderBy('lastUsedAt', 'desc')
      .limit(MAX_LISTED_SESSIONS)
      .execute(),
  ),

  implementUserRoute(routes.revokeSession, async ({ unscopedDb, user, params }) => {
    if (!(await revokeSession(unscopedDb, user.id, params.sessionId))) {
      throw new ApiError('not_found', 'Session not found');
    }
  }),

  implementPublicRoute(routes.requestPasswordReset, ({ input }, { unscopedDb }) =>
    requestPasswordReset(unscopedDb, input.email),
  ),
];
