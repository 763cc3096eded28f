import {
  buildHttpRequest,
  HEADERS,
  routes,
  type ApiArgs,
  type ApiResult,
  type RouteDefinition,
  type RouteName,
} from '@attendance/contract';
import { generateToken, hashToken } from '../../server/src/core/secrets';
import type { Services } from '../../server/src/core/services';
import type { Server } from '../../server/src/server';

/** A fixture user or member. `null` is a visitor. */
export type TestCaller = {
  userId?: string;
  accessToken?: string;
  membershipId?: string;
  previewGuardianId?: string;
} | null;

interface RequestOptions {
  headers?: Record<string, string>;
  upload?: Uint8Array;
  remoteAddress?: string;
}

/** Inserts a session whose token outlives any change of the test clock. */
export async function issueAccessToken({ unscopedDb, clock }: Services, userId: string) {
  const token = generateToken();
  const expiresAt = new Date('2100-01-01');
  const session = await unscopedDb
    .insertInto('sessions')
    .values({ userId, deviceName: 'Test', createdAt: clock.now(), lastUsedAt: clock.now(), expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await unscopedDb
    .insertInto('accessTokens')
    .values({ tokenHash: hashToken(token), sessionId: session.id, userId, expiresAt })
    .execute();
  return token;
}

export function createTestClient({ app, services }: Server) {
  const accessTokens = new Map<string, Promise<string>>();

  function getAccessToken(userId: string) {
    const token = accessTokens.get(userId) ?? issueAccessToken(services, userId);
    accessTokens.set(userId, token);
    return token;
  }

  async function buildHeaders(caller: TestCaller): Promise<Record<string, string>> {
    if (!caller) {
      return {};
    }
    return {
      authorization: `Bearer ${caller.accessToken ?? (await getAccessToken(caller.userId!))}`,
      ...(caller.membershipId && { [HEADERS.membershipId]: caller.membershipId }),
      ...(caller.previewGuardianId && { [HEADERS.previewGuardianId]: caller.previewGuardianId }),
    };
  }

  /** Sends a request and returns the raw response. */
  async function sendRequest<Name extends RouteName>(
    caller: TestCaller,
    name: Name,
    args?: ApiArgs<Name>,
    options: RequestOptions = {},
  ) {
    const { method, url, jsonBody } = buildHttpRequest(name, args ?? {});
    const payload = options.upload ? Buffer.from(options.upload) : jsonBody;
    const contentType = payload && {
      'content-type': options.upload ? 'application/octet-stream' : 'application/json',
    };
    const headers = { ...(await buildHeaders(caller)), ...contentType, ...options.headers };
    return app.inject({ method, url, payload, headers, remoteAddress: options.remoteAddress });
  }

  /** Returns the route's output, or rejects with an error that has `status` and the API error's fields. */
  async function call<Name extends RouteName>(
    caller: TestCaller,
    name: Name,
    args?: ApiArgs<Name>,
    options?: RequestOptions,
  ): Promise<ApiResult<Name>> {
    const response = await sendRequest(caller, name, args, options);
    if (response.statusCode >= 400) {
      const { error } = response.json();
      throw Object.assign(new Error(), error, {
        status: response.statusCode,
        message: `${name}: ${error.code}: ${error.message}`,
      });
    }
    const { output }: RouteDefinition = routes[name];
    if (output === 'file') {
      return { contentType: response.headers['content-type'], bytes: response.rawPayload } as never;
    }
    return output ? response.json() : (undefined as never);
  }

  return { call, sendRequest, buildHeaders, getAccessToken };
}
