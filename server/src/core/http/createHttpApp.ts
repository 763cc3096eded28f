import { HEADERS } from '@attendance/contract';
import fastifyCookie from '@fastify/cookie';
import fastifyCors from '@fastify/cors';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Feature } from '../feature';
import { applyRateLimits } from '../rateLimits/rateLimiter';
import type { Services } from '../services';
import { createErrorHandler } from './errorHandler';
import { buildOpenApiDocument } from './openApi';
import { registerRoutes } from './registerRoutes';
import { registerRequestLog } from './requestLog';
import { registerSecurityHeaders } from './securityHeaders';
import { registerWebApp } from './webApp';

const MAX_JSON_BODY_BYTES = 512 * 1024;

export async function createHttpApp(
  services: Services,
  features: Feature[],
  webDirectory?: string,
): Promise<FastifyInstance> {
  const { settings, logger, unscopedDb } = services;
  const handleError = createErrorHandler(services.errorReporter);
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: 120_000,
    routerOptions: { maxParamLength: 500 },
    trustProxy: (_address, hop) => hop < settings.trustedProxyCount,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  registerSecurityHeaders(app, settings);
  registerRequestLog(app);
  // Only JSON is accepted, so a cross-site form cannot post with the refresh cookie.
  app.removeContentTypeParser('text/plain');
  await app.register(fastifyCookie);
  if (settings.appUrl !== settings.publicUrl) {
    await app.register(fastifyCors, {
      origin: settings.appUrl,
      credentials: true,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: [HEADERS.serverTime, HEADERS.fileName],
      maxAge: 7200,
    });
  }

  app.get('/health', async (_request, reply) => {
    await sql`select 1`.execute(unscopedDb);
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
  app.get('/api/monitoring', () => ({ sentryDsn: settings.sentryDsn ?? null }));
  let openApiDocument: object | undefined;
  app.get('/api/openapi.json', () => (openApiDocument ??= buildOpenApiDocument()));

  await registerRoutes(
    app,
    services,
    features.flatMap((feature) => feature.routes).map((route) => applyRateLimits(services, route)),
  );
  for (const { registerPlugin } of features) {
    if (registerPlugin) {
      await app.register((pluginScope) => registerPlugin(pluginScope, services));
    }
  }
  await registerWebApp(app, webDirectory);
  return app;
}
