import { buildHttpRequest, HEADERS } from '@attendance/contract';
import type { ApiArgs, ApiResult, ErrorBody, ErrorCode, RouteName } from '@attendance/contract';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 100;
const RETRY_TIMEOUT_MS = 60_000;
const LOST_RESPONSE_PROBABILITY = 0.1;

export interface SoakCaller {
  accessToken: string;
  membershipId: string;
  /** The X-Forwarded-For value that a proxy would send for this person. */
  clientAddress: string;
}

class RefusalError extends Error {
  constructor(
    routeName: RouteName,
    readonly code: ErrorCode,
  ) {
    super(`Route ${routeName} was refused with code ${code}`);
  }
}

/** Resolves to null if `request` is refused with `expectedCode`. Any other refusal fails the run. */
export async function allowRefusal<Result>(expectedCode: ErrorCode, request: Promise<Result>) {
  try {
    return await request;
  } catch (error) {
    if (error instanceof RefusalError && error.code === expectedCode) {
      return null;
    }
    throw error;
  }
}

/** Sends each request to a random process, and repeats it with one idempotency key until it is answered. */
export class SoakClient {
  readonly retryReasons: string[] = [];

  constructor(private readonly ports: number[]) {}

  async call<Name extends RouteName>(
    caller: SoakCaller,
    name: Name,
    args: ApiArgs<Name>,
  ): Promise<ApiResult<Name>> {
    const { method, url, jsonBody } = buildHttpRequest(name, args);
    const headers = {
      authorization: `Bearer ${caller.accessToken}`,
      'content-type': 'application/json',
      'x-forwarded-for': caller.clientAddress,
      [HEADERS.membershipId]: caller.membershipId,
      [HEADERS.idempotencyKey]: randomUUID(),
    };
    const deadline = Date.now() + RETRY_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const response = await this.sendRequest(url, { method, headers, body: jsonBody }).catch(() => null);
      if (!response || response.errorCode === 'internal_error') {
        this.retryReasons.push(response ? 'status 500' : 'connection failed');
      } else if (response.errorCode) {
        throw new RefusalError(name, response.errorCode);
      } else if (Math.random() < LOST_RESPONSE_PROBABILITY) {
        this.retryReasons.push('response discarded');
      } else {
        return response.body;
      }
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`Route ${name} was not answered within ${RETRY_TIMEOUT_MS} ms`);
  }

  private async sendRequest(path: string, init: RequestInit) {
    const port = this.ports[randomInt(this.ports.length)];
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { ...init, signal });
    const text = await response.text();
    const body = text ? JSON.parse(text) : undefined;
    return { body, errorCode: response.ok ? null : (body as ErrorBody).error.code };
  }
}
