import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { createPool } from './pool';

async function readMigrations(directory: string): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(directory)) {
    const statements = await readFile(path.join(directory, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(db): Promise<void> {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

export async function migrateDatabase(databaseUrl: string, migrationsDirectory: string): Promise<void> {
  const pool = createPool(databaseUrl, 3, (error) => process.emitWarning(error));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    // The lock serializes processes that start together, the job queue's migrations included.
    await db.transaction().execute(async (lockTransaction) => {
      await sql`select pg_advisory_xact_lock(hashtext('migrations'))`.execute(lockTransaction);
      await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
      const provider = { getMigrations: () => readMigrations(migrationsDirectory) };
      const { error } = await new Migrator({ db, provider }).migrateToLatest();
      if (error) {
        throw error;
      }
    });
  } finally {
    await pool.end();
  }
}
