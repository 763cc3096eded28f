import closeWithGrace from 'close-with-grace';
import { systemClock } from './core/clock';
import { migrateDatabase } from './core/db/migrate';
import { readSettings } from './core/settings/settings';
import { MIGRATIONS_DIRECTORY, WEB_BUILD_DIRECTORY } from './paths';
import { createServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runStartupStep<Result>(
  failureText: string,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(`${failureText}\n${message || code}`);
    process.exit(1);
  }
}

const settings = await runStartupStep('The settings are invalid:', () => readSettings(process.env));
await runStartupStep('Cannot migrate the database at DATABASE_URL:', () =>
  migrateDatabase(settings.databaseUrl, MIGRATIONS_DIRECTORY),
);
const server = await createServer({ settings, clock: systemClock, webDirectory: WEB_BUILD_DIRECTORY });
closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
  if (err) {
    server.services.errorReporter.reportError(err, 'process');
  }
  await server.close();
});
await runStartupStep(`Cannot start on port ${settings.port}:`, () => server.start());
