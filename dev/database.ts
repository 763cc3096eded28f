import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../server/src/core/db/migrate';
import { resolveDatabaseUrl } from '../server/src/core/db/pool';
import { MIGRATIONS_DIRECTORY } from '../server/src/paths';

const INVALID_CATALOG_NAME = '3D000';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/class_attendance_dev';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: resolveDatabaseUrl(databaseUrl),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function executeMaintenanceStatement(statement: string): Promise<void> {
  return executeStatement(getDatabaseUrl('postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME)) {
      throw error;
    }
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await executeMaintenanceStatement(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}

async function cloneDatabase(templateName: string): Promise<TemporaryDatabase> {
  const name = `class_attendance_test_${randomBytes(6).toString('hex')}`;
  await executeMaintenanceStatement(`create database ${name} template ${templateName} encoding 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => executeMaintenanceStatement(`drop database ${name} with (force)`),
  };
}

export function createEmptyDatabase(): Promise<TemporaryDatabase> {
  return cloneDatabase('template0');
}

/** Creates a migrated database with a random name. Cloning `templateName` is faster than migrating. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  if (templateName) {
    return cloneDatabase(templateName);
  }
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url, MIGRATIONS_DIRECTORY);
  return database;
}
