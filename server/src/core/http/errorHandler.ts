import type { ErrorBody } from '@attendance/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../errors';
import type { ErrorReporter } from '../monitoring/errorReporter';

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

type ErrorHandler = (error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) => void;

export function createErrorHandler(errorReporter: ErrorReporter): ErrorHandler {
  return (error, request, reply) => {
    const { status, code, message, extras } = toApiError(error);
    if (code === 'internal_error') {
      errorReporter.reportError(error, `${request.method} ${request.routeOptions.url}`);
    }
    const body: ErrorBody = { error: { code, message, ...extras } };
    void reply.status(status).send(body);
  };
}
