import { createHash } from 'node:crypto';
import { DAY_MS, HEADERS, type RouteDefinition } from '@attendance/contract';
import type { Database } from '../db/database';
import { ApiError } from '../errors';
import { defineSweep } from '../jobs/job';
import { signText } from '../secrets';
import type { Settings } from '../settings/settings';
import type { ParsedRequest } from './parseRequest';

interface IdempotentCall extends Pick<ParsedRequest<RouteDefinition>, 'request' | 'upload'> {
  input: unknown;
  db: Database;
  now: Date;
  settings: Settings;
}

function hashRequest({ request, input, upload, settings }: IdempotentCall): string {
  const uploadHash = createHash('sha256').update(upload).digest('hex');
  // Keyed, because an input can hold a password or an operator key.
  return signText(
    settings.secretKey,
    'idempotency',
    JSON.stringify([request.url, request.headers[HEADERS.membershipId], input, uploadHash]),
  );
}

/** Runs `action` once per Idempotency-Key. A repeat waits for the first call and gets its result. */
export async function runIdempotently<Result>(
  route: RouteDefinition,
  userId: string,
  call: IdempotentCall,
  action: () => Promise<Result>,
): Promise<Result> {
  const { request, db, now } = call;
  const key = request.headers[HEADERS.idempotencyKey];
  if (route.method !== 'POST' || route.isRepeatable || route.output === 'file' || key === undefined) {
    return action();
  }
  if (typeof key !== 'string' || !/^[\w-]{8,100}$/.test(key)) {
    throw new ApiError(
      'malformed_request',
      'Header Idempotency-Key must have 8 to 100 letters, digits or hyphens',
    );
  }

  const requestHash = hashRequest(call);
  const stored = await db
    .insertInto('idempotencyKeys')
    .values({ userId, key, requestHash, createdAt: now })
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
    .returning(['requestHash', 'responseJson'])
    .executeTakeFirstOrThrow();
  if (stored.requestHash !== requestHash) {
    throw new ApiError(
      'idempotency_key_reused',
      'Header Idempotency-Key was already used for a different request',
    );
  }
  if (stored.responseJson !== null) {
    return JSON.parse(stored.responseJson) as Result;
  }

  const result = await action();
  await db
    .updateTable('idempotencyKeys')
    .set({ responseJson: JSON.stringify(result ?? null) })
    .where('userId', '=', userId)
    .where('key', '=', key)
    .execute();
  return result;
}

export const deleteOldIdempotencyKeysSweep = defineSweep(
  'deleteOldIdempotencyKeys',
  async ({ unscopedDb, clock }) => {
    await unscopedDb
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', new Date(clock.now().getTime() - DAY_MS))
      .execute();
  },
);
