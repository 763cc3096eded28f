import { DAY_MS, MINUTE_MS, type SessionGrant } from '@attendance/contract';
import { createUnauthenticatedError } from '../../core/access/credentials';
import type { Database } from '../../core/db/database';
import { ApiError } from '../../core/errors';
import { defineSweep } from '../../core/jobs/job';
import { generateToken, hashToken } from '../../core/secrets';
import type { Services } from '../../core/services';
import { getAccount } from './getAccount';
import { lockVerifiedPassword, type VerifiedPassword } from './passwords';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

interface TokenOwner {
  sessionId: string;
  userId: string;
  generation: number;
}

async function issueTokens(
  db: Database,
  { sessionId, userId, generation }: TokenOwner,
  now: Date,
): Promise<SessionGrant> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  const expiresAt = new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS);
  await db
    .insertInto('accessTokens')
    .values({ tokenHash: hashToken(accessToken), sessionId, userId, expiresAt })
    .execute();
  await db
    .insertInto('refreshTokens')
    .values({ tokenHash: hashToken(refreshToken), sessionId, generation })
    .execute();
  return { accessToken, refreshToken, account: await getAccount(db, userId, now) };
}

function getActivityColumns(now: Date): { lastUsedAt: Date; expiresAt: Date } {
  return { lastUsedAt: now, expiresAt: new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS) };
}

export function startSession(
  { unscopedDb, clock }: Services,
  verifiedPassword: VerifiedPassword,
  deviceName: string | null,
): Promise<SessionGrant> {
  const { userId } = verifiedPassword;
  const now = clock.now();
  return unscopedDb.transaction().execute(async (db) => {
    if (!(await lockVerifiedPassword(db, verifiedPassword))) {
      throw new ApiError('invalid_credentials', 'The password changed during sign-in');
    }
    const session = await db
      .insertInto('sessions')
      .values({ userId, deviceName: deviceName ?? '', createdAt: now, ...getActivityColumns(now) })
      .returning('id')
      .executeTakeFirstOrThrow();
    return issueTokens(db, { sessionId: session.id, userId, generation: 1 }, now);
  });
}

/**
 * Rotates a refresh token. It stays valid until its successor is used, so a lost response signs
 * nobody out. After that, presenting it indicates theft and ends the session.
 */
export async function refreshSession(
  { unscopedDb, clock }: Services,
  refreshToken: string,
): Promise<SessionGrant> {
  const now = clock.now();
  const grant = await unscopedDb.transaction().execute(async (db) => {
    const token = await db
      .selectFrom('refreshTokens')
      .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
      .select(['sessionId', 'userId', 'generation', 'usedGeneration'])
      .where('tokenHash', '=', hashToken(refreshToken))
      .where('expiresAt', '>', now)
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!token) {
      return undefined;
    }
    if (token.generation < token.usedGeneration) {
      await endSession(db, refreshToken);
      return undefined;
    }
    await db
      .updateTable('sessions')
      .set({ usedGeneration: token.generation, ...getActivityColumns(now) })
      .where('id', '=', token.sessionId)
      .execute();
    return issueTokens(db, { ...token, generation: token.generation + 1 }, now);
  });
  if (!grant) {
    throw createUnauthenticatedError();
  }
  return grant;
}

export async function endSession(unscopedDb: Database, refreshToken: string): Promise<void> {
  const sessionIdQuery = unscopedDb
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('tokenHash', '=', hashToken(refreshToken));
  await unscopedDb.deleteFrom('sessions').where('id', '=', sessionIdQuery).execute();
}

/** Returns false when `userId` has no session with this id. */
export async function revokeSession(
  unscopedDb: Database,
  userId: string,
  sessionId: string,
): Promise<boolean> {
  const { numDeletedRows } = await unscopedDb
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export const deleteExpiredTokensSweep = defineSweep('deleteExpiredTokens', async ({ unscopedDb, clock }) => {
  for (const table of ['accessTokens', 'sessions', 'passwordResets'] as const) {
    await unscopedDb.deleteFrom(table).where('expiresAt', '<=', clock.now()).execute();
  }
});
