import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors';

const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}\.\w+$/;

/** Serves the web build from `directory`, with index.html for every screen's URL. */
export async function registerWebApp(app: FastifyInstance, directory: string | undefined): Promise<void> {
  await app.register(async (webScope) => {
    if (directory) {
      await webScope.register(fastifyStatic, { root: directory, preCompressed: true, cacheControl: false });
      webScope.addHook('onSend', async (request, reply) => {
        const isImmutable = reply.statusCode < 400 && HASHED_FILE_PATTERN.test(request.url);
        reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      });
    }
    webScope.setNotFoundHandler((request, reply) => {
      const isScreenUrl =
        request.method === 'GET' &&
        !request.url.startsWith('/api/') &&
        !HASHED_FILE_PATTERN.test(request.url);
      if (directory && isScreenUrl) {
        return reply.sendFile('index.html');
      }
      throw new ApiError('not_found', 'Route not found');
    });
  });
}
