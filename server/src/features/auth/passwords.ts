import { hash, verify } from '@node-rs/argon2';
import type { Database } from '../../core/db/database';
import { ApiError } from '../../core/errors';

export interface VerifiedPassword {
  userId: string;
  passwordHash: string;
}

/** Uses the library's defaults: Argon2id with 19 MiB of memory and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export async function storePasswordHash(
  unscopedDb: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await unscopedDb
    .insertInto('userPasswords')
    .values({ userId, passwordHash })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ passwordHash }))
    .execute();
}

/** Returns undefined unless `password` is the user's. */
export async function verifyPassword(
  unscopedDb: Database,
  user: { email: string } | { id: string },
  password: string,
): Promise<VerifiedPassword | undefined> {
  const row = await unscopedDb
    .selectFrom('users')
    .innerJoin('userPasswords', 'userPasswords.userId', 'users.id')
    .select(['userId', 'passwordHash'])
    .where((eb) => ('id' in user ? eb('id', '=', user.id) : eb('email', '=', user.email)))
    .executeTakeFirst();
  if (!row) {
    // Equalizes the response time for unknown addresses.
    await hashPassword(password);
    return undefined;
  }
  return (await verify(row.passwordHash, password.normalize('NFKC'))) ? row : undefined;
}

/**
 * Locks the password until the transaction ends, and returns false if it has changed since it was
 * verified. Verification is slow, so a reset can commit while it runs.
 */
export async function lockVerifiedPassword(
  unscopedDb: Database,
  { userId, passwordHash }: VerifiedPassword,
): Promise<boolean> {
  const row = await unscopedDb
    .selectFrom('userPasswords')
    .select('passwordHash')
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row?.passwordHash === passwordHash;
}

/** Throws 'wrong_password' unless `password` is the user's, and locks it until the transaction ends. */
export async function confirmPassword(unscopedDb: Database, userId: string, password: string): Promise<void> {
  const verifiedPassword = await verifyPassword(unscopedDb, { id: userId }, password);
  if (!verifiedPassword || !(await lockVerifiedPassword(unscopedDb, verifiedPassword))) {
    throw new ApiError('wrong_password', "The password does not match the user's current password");
  }
}
