import { HEADERS, type FileContent } from '@attendance/contract';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Services } from '../services';
import { authorizeUpload, type RouteImplementation } from './implementRoute';
import { toJsonSchema } from './jsonSchema';

function sendFile(reply: FastifyReply, { contentType, bytes, fileName }: FileContent): FastifyReply {
  if (fileName) {
    reply.header('content-disposition', createContentDisposition(fileName));
    reply.header(HEADERS.fileName, encodeURIComponent(fileName));
  }
  return reply.type(contentType).send(bytes);
}

function registerRoute(
  app: FastifyInstance,
  services: Services,
  { route, execute }: RouteImplementation,
): void {
  const { output } = route;
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.maxUploadBytes,
    onRequest: route.maxUploadBytes ? (request) => authorizeUpload(services, route, request) : undefined,
    schema: output && output !== 'file' ? { response: { 200: toJsonSchema(output) } } : undefined,
    handler: async (request, reply: FastifyReply) => {
      reply.header('cache-control', 'no-store');
      const result = await execute(services, request, reply);
      reply.header(HEADERS.serverTime, services.clock.now().getTime());
      if (!output) {
        return reply.status(204).send();
      }
      return output === 'file' ? sendFile(reply, result as FileContent) : result;
    },
  });
}

export async function registerRoutes(
  app: FastifyInstance,
  services: Services,
  implementations: RouteImplementation[],
): Promise<void> {
  for (const implementation of implementations.filter(({ route }) => !route.maxUploadBytes)) {
    registerRoute(app, services, implementation);
  }
  await app.register(async (uploadScope) => {
    uploadScope.removeAllContentTypeParsers();
    uploadScope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    for (const implementation of implementations.filter(({ route }) => route.maxUploadBytes)) {
      registerRoute(uploadScope, services, implementation);
    }
  });
}
