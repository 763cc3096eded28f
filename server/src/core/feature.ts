import type { FastifyInstance } from 'fastify';
import type { RouteImplementation } from './http/implementRoute';
import type { Job, Sweep } from './jobs/job';
import type { Services } from './services';

export interface Feature {
  routes: RouteImplementation[];
  jobs?: Job<never>[];
  sweeps?: Sweep[];
  /** Registers what the route table cannot describe, such as a WebSocket endpoint. */
  registerPlugin?: (app: FastifyInstance, services: Services) => Promise<void>;
}
