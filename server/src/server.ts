import type { FastifyInstance } from 'fastify';
import type { Clock } from './core/clock';
import { createHttpApp } from './core/http/createHttpApp';
import { JobWorker } from './core/jobs/JobWorker';
import { closeServices, createServices, type Services } from './core/services';
import type { Settings } from './core/settings/settings';
import { features, jobs, sweeps } from './featureList';

const IDLE_CONNECTION_CHECK_MS = 100;

interface ServerOptions {
  settings: Settings;
  clock: Clock;
  /** The web build to serve. Without it the server is an API only. */
  webDirectory?: string;
}

export interface Server {
  app: FastifyInstance;
  services: Services;
  /** Starts the job worker and listens for requests. */
  start(): Promise<void>;
  /** Finishes the requests and jobs in flight, then releases all connections. */
  close(): Promise<void>;
}

export async function createServer({ settings, clock, webDirectory }: ServerOptions): Promise<Server> {
  const services = createServices(settings, clock);
  const app = await createHttpApp(services, features, webDirectory);
  const worker = new JobWorker(services, jobs, sweeps);

  return {
    app,
    services,
    async start(): Promise<void> {
      await worker.start();
      await app.listen({ host: settings.host, port: settings.port });
    },
    async close(): Promise<void> {
      // A keep-alive connection that was busy when closing began would otherwise stay open.
      const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
      await Promise.all([app.close(), worker.stop()]).finally(() => clearInterval(timer));
      await closeServices(services);
    },
  };
}
