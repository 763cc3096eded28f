import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach } from 'vitest';
import { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import { buildWorkerOptions } from '../../server/src/core/jobs/worker';
import { readSettings } from '../../server/src/core/settings/settings';
import { toInstant } from '../../server/src/core/timeZone';
import { jobs, sweeps } from '../../server/src/featureList';
import { createServer } from '../../server/src/server';
import { createTestClient } from './testClient';
import { createTestEnvironment } from './testEnvironment';

/** 10:00 in Warsaw on Thursday 7 January 2027. */
const INITIAL_INSTANT = '2027-01-07T09:00:00Z';

function createTestClock() {
  let instant = new Date(INITIAL_INSTANT);
  return {
    now: () => instant,
    setInstant: (isoInstant: string) => (instant = new Date(isoInstant)),
    setWarsawTime: (date: string, time = '10:00') => (instant = toInstant(date, time, 'Europe/Warsaw')),
    advanceBy: (durationMs: number) => (instant = new Date(instant.getTime() + durationMs)),
  };
}

/**
 * Starts a server on its own database for the calling test file. The clock stands still and is
 * reset before each test. Jobs and sweeps run only when a test runs them.
 */
export async function startTestServer(variableOverrides: Record<string, string> = {}) {
  const environment = await createTestEnvironment(variableOverrides);
  const settings = readSettings(environment.variables);
  const clock = createTestClock();
  const server = await createServer({ settings, clock });
  const { app, services } = server;
  await app.listen({ host: settings.host, port: settings.port });

  beforeEach(async () => {
    clock.setInstant(INITIAL_INSTANT);
    await services.unscopedDb.deleteFrom('rateLimits').execute();
  });
  afterAll(async () => {
    await server.close();
    await environment.close();
  });

  const runJobs = () => runOnce(buildWorkerOptions(services, jobs, sweeps));

  return {
    ...createTestClient(server),
    app,
    services,
    clock,
    url: environment.url,
    standIns: environment.standIns,
    db: services.unscopedDb,
    createSchool: (options?: Parameters<typeof SchoolFixture.create>[1]) =>
      SchoolFixture.create(services, options),
    runJobs,
    async runSweeps() {
      for (const sweep of sweeps) {
        await sweep.run(services);
      }
    },
    /** Runs the queued jobs, then returns all mail sent to `email`. */
    async readMail(email: string) {
      await runJobs();
      return environment.standIns.mail.messages.filter((message) => message.to === email);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
