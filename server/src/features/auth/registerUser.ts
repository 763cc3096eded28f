import type { Language } from '@attendance/contract';
import { ApiError } from '../../core/errors';
import type { Services } from '../../core/services';
import { assertUncommonPassword } from './commonPasswords';
import { hashPassword, storePasswordHash, verifyPassword, type VerifiedPassword } from './passwords';

interface Registration {
  email: string;
  displayName: string;
  password: string;
  language: Language | null;
}

/** A repeat with the same password succeeds, so the app can retry a timeout. */
export async function registerUser(
  { unscopedDb, clock }: Services,
  { email, displayName, password, language }: Registration,
): Promise<VerifiedPassword> {
  await assertUncommonPassword(password, 'password');
  const passwordHash = await hashPassword(password);
  const createdUserId = await unscopedDb.transaction().execute(async (db) => {
    const user = await db
      .insertInto('users')
      .values({ email, displayName, language: language ?? 'pl', createdAt: clock.now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (user) {
      await storePasswordHash(db, user.id, passwordHash);
    }
    return user?.id;
  });
  if (createdUserId) {
    return { userId: createdUserId, passwordHash };
  }
  const verifiedPassword = await verifyPassword(unscopedDb, { email }, password);
  if (!verifiedPassword) {
    throw new ApiError('email_taken', 'An account with this email already exists');
  }
  return verifiedPassword;
}
