import type { Database } from '../../core/db/database';
import { assertUncommonPassword } from './commonPasswords';
import { hashPassword, storePasswordHash } from './passwords';

interface PasswordReplacement {
  userId: string;
  newPassword: string;
  retainedSessionId?: string;
}

/** Stores `newPassword`, voids the reset link and ID codes, and ends every session except `retainedSessionId`. */
export async function replacePassword(
  unscopedDb: Database,
  { userId, newPassword, retainedSessionId }: PasswordReplacement,
): Promise<void> {
  await assertUncommonPassword(newPassword, 'newPassword');
  await storePasswordHash(unscopedDb, userId, await hashPassword(newPassword));
  await unscopedDb
    .updateTable('users')
    .set((eb) => ({ passwordRevision: eb('passwordRevision', '+', 1) }))
    .where('id', '=', userId)
    .execute();
  await unscopedDb.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  await unscopedDb
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', retainedSessionId ?? null)
    .execute();
}
