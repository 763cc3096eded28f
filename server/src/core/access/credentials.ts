import { HEADERS, UUID_PATTERN } from '@attendance/contract';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../db/database';
import { ApiError } from '../errors';
import { hashToken } from '../secrets';

export interface Credentials {
  accessToken: string;
  membershipId: string | null;
  previewGuardianId: string | null;
}

export interface AuthenticatedUser {
  id: string;
  sessionId: string;
}

export function createUnauthenticatedError(): ApiError {
  return new ApiError('unauthenticated', 'The token is missing, expired or revoked');
}

function readIdHeader(request: FastifyRequest, name: string): string | null {
  const value = request.headers[name];
  if (value === undefined) {
    return null;
  }
  if (typeof value !== 'string' || !UUID_PATTERN.test(value)) {
    throw new ApiError('malformed_request', `Header ${name} must be a UUID`);
  }
  return value;
}

export function readCredentials(request: FastifyRequest): Credentials {
  const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!accessToken) {
    throw createUnauthenticatedError();
  }
  return {
    accessToken,
    membershipId: readIdHeader(request, HEADERS.membershipId),
    previewGuardianId: readIdHeader(request, HEADERS.previewGuardianId),
  };
}

export async function authenticateUser(
  unscopedDb: Database,
  accessToken: string,
  now: Date,
): Promise<AuthenticatedUser> {
  const user = await unscopedDb
    .selectFrom('accessTokens')
    .select(['userId as id', 'sessionId'])
    .where('tokenHash', '=', hashToken(accessToken))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!user) {
    throw createUnauthenticatedError();
  }
  return user;
}
