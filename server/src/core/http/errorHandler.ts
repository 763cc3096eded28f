import type { ErrorBody } from '@attendance/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../errors';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const EXCLUSION_VIOLATION = '23P01';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError('not_found', 'A referenced object was not found');
  }
  if (error.code === UNIQUE_VIOLATION || error.code === EXCLUSION_VIOLATION) {
    return new ApiError('conflict', 'The request conflicts with an existing object');
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', 'The request body exceeds the size limit of this route');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('malformed_request', error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, extras } = toApiError(error);
  if (code === 'internal_error') {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  const body: ErrorBody = { error: { code, message, ...extras } };
  void reply.status(status).send(body);
}
