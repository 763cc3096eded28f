import type { RouteInput, routes } from '@attendance/contract';
import { runInTransaction, type UnscopedTransaction } from '../../core/db/runInTransaction';
import { ApiError } from '../../core/errors';
import type { Services } from '../../core/services';
import { redeemPasswordReset, registerUser, replacePassword, resetUnusedProfile } from '../../features/auth';
import { revokeCalendarFeeds } from '../../features/calendarFeed';
import { deleteAccount } from '../erasure';

async function deleteReplacedAccount(transaction: UnscopedTransaction, userId: string): Promise<void> {
  try {
    await deleteAccount({ ...transaction, user: { id: userId } });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'last_admin') {
      throw new ApiError('account_not_replaceable', `User ${userId} is the only admin of a school`);
    }
    throw error;
  }
}

/**
 * Anyone can register an address, and only its owner knows whether a stranger did. With
 * `isAccountReplaced`, a new account takes the address, so that nothing of the stranger's carries over.
 */
export async function resetPassword(
  services: Services,
  { token, newPassword, isAccountReplaced, displayName, language }: RouteInput<typeof routes.resetPassword>,
): Promise<{ email: string }> {
  const email = await runInTransaction(services, async (transaction) => {
    const { unscopedDb, now } = transaction;
    const { userId, email: userEmail } = await redeemPasswordReset(unscopedDb, token, now);
    await replacePassword(unscopedDb, { userId, newPassword });
    await revokeCalendarFeeds(unscopedDb, userId);
    await resetUnusedProfile(unscopedDb, userId);
    if (isAccountReplaced) {
      await deleteReplacedAccount(transaction, userId);
    }
    return userEmail;
  });
  if (isAccountReplaced && displayName) {
    await registerUser(services, { email, displayName, language, password: newPassword });
  }
  return { email };
}
