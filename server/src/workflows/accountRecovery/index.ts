import { routes } from '@attendance/contract';
import type { Feature } from '../../core/feature';
import { implementPublicRoute } from '../../core/http/implementRoute';
import { redeemPasswordReset, replacePassword } from '../../features/auth';
import { revokeCalendarFeeds } from '../../features/calendarFeed';

const resetPasswordRoute = implementPublicRoute(routes.resetPassword, ({ input }, { unscopedDb, clock }) =>
  unscopedDb.transaction().execute(async (transaction) => {
    const { userId, email } = await redeemPasswordReset(transaction, input.token, clock.now());
    await replacePassword(transaction, { userId, newPassword: input.newPassword });
    await revokeCalendarFeeds(transaction, userId);
    return { email };
  }),
);

export const accountRecoveryWorkflow: Feature = { routes: [resetPasswordRoute] };
