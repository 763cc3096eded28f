import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import { pino } from 'pino';
import type { Clock } from './clock';
import { createDatabase, type Database } from './db/database';
import { createPool } from './db/pool';
import { createMailer, type Mailer } from './mail/mailer';
import type { Settings } from './settings/settings';

export interface Services {
  settings: Settings;
  clock: Clock;
  logger: FastifyBaseLogger;
  mailer: Mailer;
  /** Bypasses row-level security. For accounts, resolving a code or webhook, and finding due work. */
  unscopedDb: Database;
  /** For libraries that take a pool. */
  pool: Pool;
}

export function createServices(settings: Settings, clock: Clock): Services {
  const logger = pino({ level: settings.logLevel });
  const pool = createPool(settings.databaseUrl, settings.databasePoolSize, (error) => {
    logger.warn({ err: error }, 'Database connection failed');
  });
  return { settings, clock, logger, pool, unscopedDb: createDatabase(pool), mailer: createMailer(settings) };
}

export async function closeServices({ mailer, pool }: Services): Promise<void> {
  mailer.close();
  await pool.end();
}
