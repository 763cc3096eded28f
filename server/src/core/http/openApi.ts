import {
  ERROR_STATUSES,
  hasJsonBody,
  HEADERS,
  listPathParams,
  routes,
  type RouteDefinition,
} from '@attendance/contract';
import { toJsonSchema } from './jsonSchema';

const STRING_SCHEMA = { type: 'string' };
const BINARY_CONTENT = { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } };

const ERROR_SCHEMA = {
  type: 'object',
  required: ['error'],
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { type: 'string', enum: Object.keys(ERROR_STATUSES) },
        message: STRING_SCHEMA,
        field: STRING_SCHEMA,
        issue: { type: 'object' },
        details: { type: 'object' },
      },
    },
  },
};

function describeJsonContent(schema: object): object {
  return { 'application/json': { schema } };
}

function describeParameters(route: RouteDefinition): object[] {
  const parameters: object[] = listPathParams(route).map((name) => ({
    name,
    in: 'path',
    required: true,
    schema: STRING_SCHEMA,
  }));
  if (typeof route.access !== 'string') {
    const description = `A membership with the role ${route.access.join(' or ')}`;
    parameters.push({
      name: HEADERS.membershipId,
      in: 'header',
      required: true,
      description,
      schema: STRING_SCHEMA,
    });
  }
  if (route.method === 'POST' && route.access !== 'public' && !route.isRepeatable) {
    parameters.push({ name: HEADERS.idempotencyKey, in: 'header', schema: STRING_SCHEMA });
  }
  if (route.input && !hasJsonBody(route)) {
    const { properties = {}, required = [] } = toJsonSchema(route.input);
    for (const [name, schema] of Object.entries(properties)) {
      parameters.push({ name, in: 'query', required: required.includes(name), schema });
    }
  }
  return parameters;
}

function describeRequestBody(route: RouteDefinition): object | undefined {
  if (route.maxUploadBytes) {
    return { required: true, content: BINARY_CONTENT };
  }
  return route.input && hasJsonBody(route)
    ? { required: true, content: describeJsonContent(toJsonSchema(route.input)) }
    : undefined;
}

function describeResponses({ output }: RouteDefinition): object {
  const error = {
    description: 'Error',
    content: describeJsonContent({ $ref: '#/components/schemas/Error' }),
  };
  if (!output) {
    return { 204: { description: 'Success' }, default: error };
  }
  const content = output === 'file' ? BINARY_CONTENT : describeJsonContent(toJsonSchema(output));
  return { 200: { description: 'Success', content }, default: error };
}

export function buildOpenApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of Object.entries<RouteDefinition>(routes)) {
    const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      security: route.access === 'public' ? [] : undefined,
      parameters: describeParameters(route),
      requestBody: describeRequestBody(route),
      responses: describeResponses(route),
    };
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Class Attendance Management', version: '1' },
    security: [{ accessToken: [] }],
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: ERROR_SCHEMA },
    },
    paths,
  };
}
