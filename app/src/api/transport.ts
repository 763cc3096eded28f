import { buildHttpRequest, HEADERS, routes } from '@attendance/contract';
import type {
  ApiArgs,
  ApiResult,
  ErrorBody,
  FileContent,
  RouteDefinition,
  RouteName,
} from '@attendance/contract';
import { onlineManager } from '@tanstack/react-query';
import type { Platform } from '../platform/platform';
import { ApiError, hasErrorCode, isConnectionError } from './apiError';
import type { ServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;
const RETRY_DELAYS_MS = [500, 1000, 2000];

interface SendOptions {
  headers?: Record<string, string>;
  upload?: Uint8Array;
}

export type SendRequest = <Name extends RouteName>(
  name: Name,
  args: ApiArgs<Name>,
  options?: SendOptions,
) => Promise<ApiResult<Name>>;

async function readError(response: Response): Promise<ApiError> {
  // A proxy or a captive portal answers with HTML.
  const body = (await response.json().catch(() => null)) as Partial<ErrorBody> | null;
  return new ApiError(body?.error?.code ?? 'server_unavailable', response.status, body?.error);
}

async function readFile(response: Response): Promise<FileContent> {
  const encodedName = response.headers.get(HEADERS.fileName);
  return {
    contentType: response.headers.get('content-type') ?? 'application/octet-stream',
    fileName: encodedName ? decodeURIComponent(encodedName) : undefined,
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}

async function readResponse(route: RouteDefinition, response: Response): Promise<unknown> {
  if (!response.ok || (!route.output && response.status !== 204)) {
    throw await readError(response);
  }
  if (!route.output) {
    return undefined;
  }
  return route.output === 'file' ? readFile(response) : response.json();
}

/** Creates the function that sends one unauthenticated request and retries it after a timeout. */
export function createTransport(
  platform: Pick<Platform, 'fetch' | 'serverUrl'>,
  clock: ServerClock,
): SendRequest {
  async function sendOnce(name: RouteName, args: object, { headers, upload }: SendOptions): Promise<unknown> {
    const route: RouteDefinition = routes[name];
    const { method, url, jsonBody } = buildHttpRequest(name, args);
    const body = (upload as BodyInit | undefined) ?? jsonBody;
    const controller = new AbortController();
    const timer = setTimeout(
      () => controller.abort(),
      upload || route.output === 'file' ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );
    const startTimeMs = Date.now();
    try {
      const response = await platform.fetch(platform.serverUrl + url, {
        method,
        body,
        headers: body
          ? { ...headers, 'content-type': upload ? 'application/octet-stream' : 'application/json' }
          : headers,
        signal: controller.signal,
      });
      clock.recordSample(Number(response.headers.get(HEADERS.serverTime)), Date.now() - startTimeMs);
      return await readResponse(route, response);
    } catch (error) {
      throw error instanceof ApiError
        ? error
        : new ApiError(controller.signal.aborted ? 'timeout' : 'offline');
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendWithRetries(name: RouteName, args: object, options: SendOptions): Promise<unknown> {
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await sendOnce(name, args, options);
      } catch (error) {
        if (!hasErrorCode(error, 'timeout')) {
          throw error;
        }
      }
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    return sendOnce(name, args, options);
  }

  return async <Name extends RouteName>(name: Name, args: ApiArgs<Name>, options: SendOptions = {}) => {
    try {
      const result = await sendWithRetries(name, args, options);
      onlineManager.setOnline(true);
      return result as ApiResult<Name>;
    } catch (error) {
      onlineManager.setOnline(!isConnectionError(error));
      throw error;
    }
  };
}
