import { HEADERS, routes, type ApiArgs, type ApiResult, type RouteName } from '@attendance/contract';
import { hasErrorCode } from './apiError';
import type { SendRequest } from './transport';

/** On whose behalf a request is sent. It is fixed when the request is created, not when it is sent. */
export interface Caller {
  userId: string | null;
  membershipId: string | null;
  previewGuardianId: string | null;
}

export interface Authenticator {
  /** Rejects with 'unauthenticated' unless `userId` is the signed-in user. */
  getAccessToken(userId: string | null): Promise<string>;
  discardAccessToken(token: string): void;
  reloadAccount(): Promise<void>;
}

interface CallOptions {
  caller: Caller;
  idempotencyKey?: string;
  upload?: Uint8Array;
}

export type CallApi = <Name extends RouteName>(
  name: Name,
  args: ApiArgs<Name>,
  options: CallOptions,
) => Promise<ApiResult<Name>>;

function buildHeaders(accessToken: string, { caller, idempotencyKey }: CallOptions): Record<string, string> {
  return {
    authorization: `Bearer ${accessToken}`,
    ...(caller.membershipId && { [HEADERS.membershipId]: caller.membershipId }),
    ...(caller.previewGuardianId && { [HEADERS.previewGuardianId]: caller.previewGuardianId }),
    ...(idempotencyKey && { [HEADERS.idempotencyKey]: idempotencyKey }),
  };
}

export function createApiClient(sendRequest: SendRequest, authenticator: Authenticator): CallApi {
  const callWithToken: CallApi = async (name, args, options) => {
    const accessToken = await authenticator.getAccessToken(options.caller.userId);
    try {
      return await sendRequest(name, args, {
        headers: buildHeaders(accessToken, options),
        upload: options.upload,
      });
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) {
        authenticator.discardAccessToken(accessToken);
      }
      if (hasErrorCode(error, 'membership_ended', 'trial_expired')) {
        authenticator.reloadAccount().catch(console.warn);
      }
      throw error;
    }
  };

  return async (name, args, options) => {
    if (routes[name].access === 'public') {
      return sendRequest(name, args);
    }
    try {
      return await callWithToken(name, args, options);
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) {
        return callWithToken(name, args, options);
      }
      throw error;
    }
  };
}
