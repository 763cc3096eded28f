import { createIssue, hasJsonBody, toValidationIssue, UUID_PATTERN } from '@attendance/contract';
import type { RouteDefinition, RouteInput, RouteParams } from '@attendance/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ArraySchema, ObjectSchema, ValidationError, type Schema } from 'yup';
import { ApiError, createValidationError } from '../errors';

export interface ParsedRequest<Route extends RouteDefinition> {
  params: RouteParams<Route>;
  input: RouteInput<Route>;
  /** The raw body of a route with `maxUploadBytes`. */
  upload: Buffer;
  request: FastifyRequest;
  reply: FastifyReply;
}

const EMPTY_UPLOAD = Buffer.alloc(0);

function isStorableText(value: string): boolean {
  return !value.includes('\0') && value.isWellFormed();
}

// Describing a schema is slow, so each list's limits are read once.
const listLimits = new WeakMap<Schema, { min: number; max: number }>();

function readListLimits(schema: Schema): { min: number; max: number } {
  const { tests } = schema.describe();
  return {
    min: Number(tests.find(({ name }) => name === 'min')?.params?.min ?? 0),
    max: Number(tests.find(({ name }) => name === 'max')?.params?.max ?? Infinity),
  };
}

/** yup casts every item before it checks the length, which takes seconds for the largest body. */
function assertMaxListSize(schema: Schema, itemCount: number, path: string): void {
  const limits = listLimits.get(schema) ?? readListLimits(schema);
  listLimits.set(schema, limits);
  if (itemCount > limits.max) {
    throw createValidationError(path, createIssue('listSize', limits));
  }
}

/** Copies the declared properties of a JSON value, and refuses wrong types that yup would coerce. */
function copyDeclaredValue(schema: Schema, value: unknown, path: string, isQuery: boolean): unknown {
  if (value === undefined || value === null) {
    return value;
  }
  const actualType = Array.isArray(value) ? 'array' : typeof value;
  const expectedType = isQuery && schema.type !== 'object' ? 'string' : schema.type;
  if (actualType !== expectedType || (typeof value === 'string' && !isStorableText(value))) {
    throw createValidationError(path, createIssue('invalid'));
  }
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    assertMaxListSize(schema, value.length, path);
    return value.map((item, index) =>
      copyDeclaredValue(schema.innerType as Schema, item, `${path}[${index}]`, isQuery),
    );
  }
  if (schema instanceof ObjectSchema) {
    const copy: Record<string, unknown> = {};
    for (const key in schema.fields) {
      const property = (value as Record<string, unknown>)[key];
      copy[key] = copyDeclaredValue(
        schema.fields[key] as Schema,
        property,
        path ? `${path}.${key}` : key,
        isQuery,
      );
    }
    return copy;
  }
  return value;
}

function parseInput(route: RouteDefinition, request: FastifyRequest): unknown {
  if (!route.input) {
    return {};
  }
  const isQuery = !hasJsonBody(route);
  const value = copyDeclaredValue(route.input, (isQuery ? request.query : request.body) ?? {}, '', isQuery);
  try {
    return route.input.validateSync(value, { disableStackTrace: true });
  } catch (error) {
    throw ValidationError.isError(error)
      ? createValidationError(error.path ?? '', toValidationIssue(error.errors[0]))
      : error;
  }
}

function parseParams(request: FastifyRequest): Record<string, string> {
  const params = request.params as Record<string, string>;
  for (const [name, value] of Object.entries(params)) {
    if (name.endsWith('Id') ? !UUID_PATTERN.test(value) : !isStorableText(value)) {
      throw new ApiError('not_found', `Path parameter ${name} is malformed`);
    }
  }
  return params;
}

export function parseRequest<Route extends RouteDefinition>(
  route: Route,
  request: FastifyRequest,
  reply: FastifyReply,
): ParsedRequest<Route> {
  return {
    params: parseParams(request) as RouteParams<Route>,
    input: parseInput(route, request) as RouteInput<Route>,
    upload: Buffer.isBuffer(request.body) ? request.body : EMPTY_UPLOAD,
    request,
    reply,
  };
}
