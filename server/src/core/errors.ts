import { createIssue, ERROR_STATUSES } from '@attendance/contract';
import type { ErrorBody, ErrorCode, ValidationIssue } from '@attendance/contract';

type ErrorExtras = Pick<ErrorBody['error'], 'field' | 'issue' | 'details'>;

/** A refusal. Throwing it rolls the request's transaction back. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly extras: ErrorExtras = {},
  ) {
    super(message);
    this.status = ERROR_STATUSES[code];
  }
}

export function createValidationError(
  field: string,
  issue: ValidationIssue = createIssue('invalid'),
): ApiError {
  return new ApiError('validation_failed', `Field "${field}" failed the "${issue.code}" rule`, {
    field,
    issue,
  });
}

/** Missing and forbidden objects get the same 404 response. */
export function requireFound<Value>(value: Value | null | undefined, objectName: string): Value {
  if (value === undefined || value === null) {
    throw new ApiError('not_found', `${objectName} not found`);
  }
  return value;
}
