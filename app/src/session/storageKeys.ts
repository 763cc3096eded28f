export const SESSION_KEY = 'session';
export const PENDING_SIGN_OUT_KEY = 'pendingSignOut';
export const CACHE_KEY_PREFIX = 'cache:';

/** Keys with this prefix are deleted when the user's session ends. */
export function getCacheKeyPrefix(userId: string): string {
  return `${CACHE_KEY_PREFIX}${userId}:`;
}
