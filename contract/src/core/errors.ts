/** Error codes with their HTTP statuses. */
export const coreErrors = {
  validation_failed: 400,
  malformed_request: 400,
  unauthenticated: 401,
  membership_ended: 403,
  forbidden: 403,
  preview_read_only: 403,
  trial_expired: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal_error: 500,
} as const;
