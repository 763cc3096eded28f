export const SESSION_KEY = 'session';
export const PENDING_SIGN_OUT_KEY = 'pendingSignOut';

/** Keys with this prefix are deleted when the user's session ends. */
export function getCacheKeyPrefix(userId: string): string {
  return `cache:${userId}:`;
}
