import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type { Database } from './database';
import { WriteBuffer } from './WriteBuffer';

export const LIVE_EVENT_CHANNEL = 'live_events';

const FLUSH_DELAY_MS = 20;

/**
 * Broadcasts the signals of committed transactions to every server process. A transaction that
 * contains NOTIFY holds a cluster-wide lock until its commit is on disk, so such commits run one by one.
 */
export function createSignalBuffer(unscopedDb: Database, logger: FastifyBaseLogger): WriteBuffer {
  return new WriteBuffer({
    delayMs: FLUSH_DELAY_MS,
    writeBatch: (payloads) =>
      sql`select pg_notify(${LIVE_EVENT_CHANNEL}, unnest(${payloads}::text[]))`.execute(unscopedDb),
    onError: (error) => logger.warn({ err: error }, 'Broadcasting signals failed'),
  });
}
