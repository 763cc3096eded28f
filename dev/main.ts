import closeWithGrace from 'close-with-grace';
import getPort, { portNumbers } from 'get-port';
import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { systemClock } from '../server/src/core/clock';
import { migrateDatabase } from '../server/src/core/db/migrate';
import { readSettings } from '../server/src/core/settings/settings';
import { MIGRATIONS_DIRECTORY } from '../server/src/paths';
import { createServer } from '../server/src/server';
import { createDatabaseIfMissing, DATABASE_URL } from './database';
import { seedDemoSchool } from './demo/seedDemoSchool';
import { FIXTURE_PASSWORD } from './fixtures/userFixture';
import { startStandIns } from './stand-ins/startStandIns';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function prepareDatabase(): Promise<void> {
  if (!URL.canParse(DATABASE_URL)) {
    exitWithError('DATABASE_URL must be an address such as postgres://localhost/class_attendance_dev.');
  }
  try {
    await createDatabaseIfMissing(DATABASE_URL);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    exitWithError(
      `Cannot reach PostgreSQL at ${new URL(DATABASE_URL).host} (${message || code}): start it or set DATABASE_URL.`,
    );
  }
  await migrateDatabase(DATABASE_URL, MIGRATIONS_DIRECTORY);
}

function startExpo(appPort: number, apiPort: number): ChildProcess {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCliPath, 'start', '--go', '--port', String(appPort)], {
    cwd: new URL('app', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(250);
  }
}

const apiPort = Number(process.env.PORT || 3000);
if ((await getPort({ port: apiPort })) !== apiPort) {
  exitWithError(`Port ${apiPort} is already in use: stop the program that uses it or set PORT.`);
}
await prepareDatabase();

const appPort = await getPort({ port: portNumbers(8081, 8181) });
const appUrl = `http://localhost:${appPort}`;
const standIns = await startStandIns(`http://localhost:${apiPort}`);
const settings = readSettings({
  LOG_LEVEL: 'warn',
  ...process.env,
  ...standIns.environment,
  DATABASE_URL,
  APP_URL: appUrl,
});
const server = await createServer({ settings, clock: systemClock });
if (!(await server.services.unscopedDb.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
  await seedDemoSchool(server.services);
}
await server.start();

const expo = startExpo(appPort, apiPort);
const shutdown = closeWithGrace({ delay: 5000, logger: false }, async ({ err }) => {
  if (err) {
    console.error(err);
  }
  expo.kill();
  await server.close();
  await standIns.close();
});
expo.once('exit', () => shutdown.close());

await waitUntilReachable(`${appUrl}/status`);
console.log(`
  App     ${appUrl}
  API     ${settings.publicUrl}
  Inbox   ${standIns.mail.inboxUrl}

  Sign in as admin@example.com, teacher@example.com, guardian@example.com or guardian2@example.com
  with the password ${FIXTURE_PASSWORD}. Ctrl-C stops everything.
`);
