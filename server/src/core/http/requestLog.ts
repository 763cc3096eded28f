import type { FastifyInstance } from 'fastify';

const SLOW_REQUEST_MS = 500;

/** Logs route patterns, never URLs. Fast, successful reads are logged only at the debug level. */
export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    const isRoutine = method === 'GET' && reply.statusCode < 400 && durationMs < SLOW_REQUEST_MS;
    request.log[isRoutine ? 'debug' : 'info'](
      { method, route: routeOptions.url, status: reply.statusCode, durationMs },
      'Request completed',
    );
    done();
  });
}
