import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { Clock } from './clock';
import { createDatabase, type Database } from './db/database';
import { createPool } from './db/pool';
import { createSignalBuffer } from './db/signalBuffer';
import type { WriteBuffer } from './db/WriteBuffer';
import { createMailer, type Mailer } from './mail/mailer';
import { createErrorReporter, type ErrorReporter } from './monitoring/errorReporter';
import { createLogger } from './monitoring/logger';
import type { Settings } from './settings/settings';

export interface Services {
  settings: Settings;
  clock: Clock;
  logger: FastifyBaseLogger;
  errorReporter: ErrorReporter;
  mailer: Mailer;
  /** Bypasses row-level security. For accounts, resolving a code or webhook, and finding due work. */
  unscopedDb: Database;
  /** For libraries that take a pool. */
  pool: Pool;
  signalBuffer: WriteBuffer;
}

export function createServices(settings: Settings, clock: Clock): Services {
  const logger = createLogger(settings.logLevel);
  const pool = createPool(settings.databaseUrl, settings.databasePoolSize, (error) => {
    logger.warn({ err: error }, 'Database connection failed');
  });
  const unscopedDb = createDatabase(pool);
  return {
    settings,
    clock,
    logger,
    pool,
    unscopedDb,
    signalBuffer: createSignalBuffer(unscopedDb, logger),
    mailer: createMailer(settings),
    errorReporter: createErrorReporter(logger, settings.sentryDsn),
  };
}

export async function closeServices({ mailer, pool, signalBuffer, errorReporter }: Services): Promise<void> {
  mailer.close();
  await signalBuffer.flush();
  await Promise.all([pool.end(), errorReporter.close()]);
}
