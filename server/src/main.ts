import closeWithGrace from 'close-with-grace';
import { systemClock } from './core/clock';
import { migrateDatabase } from './core/db/migrate';
import { readSettings } from './core/settings/settings';
import { MIGRATIONS_DIRECTORY, WEB_BUILD_DIRECTORY } from './paths';
import { createServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const settings = readSettings(process.env);
await migrateDatabase(settings.databaseUrl, MIGRATIONS_DIRECTORY);
const server = await createServer({ settings, clock: systemClock, webDirectory: WEB_BUILD_DIRECTORY });
await server.start();
closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, () => server.close());
