import type { ErrorBody, ErrorCode } from '@attendance/contract';

export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'server_unavailable';

type ErrorExtras = Partial<Omit<ErrorBody['error'], 'code'>>;

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or 0 when no response arrived. */
  readonly status: number;
  readonly extras: ErrorExtras;

  constructor(code: ApiErrorCode, status = 0, extras: ErrorExtras = {}) {
    super(`API request failed with code ${code}`);
    this.code = code;
    this.status = status;
    this.extras = extras;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server gave no answer, so a write may or may not have been applied. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout', 'server_unavailable');
}
