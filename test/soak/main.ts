import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { systemClock } from '../../server/src/core/clock';
import { closeServices, createServices } from '../../server/src/core/services';
import { readSettings } from '../../server/src/core/settings/settings';
import { createTestEnvironment } from '../support/testEnvironment';
import { Cluster } from './Cluster';
import { injectFaults } from './faults';
import { countOccurrences, findViolations } from './invariants';
import { seedSoakSchool } from './seedSoakSchool';
import { SoakClient } from './SoakClient';
import { ENROLMENT_INTERVAL_MS, Workload } from './Workload';

const MIN_SECONDS = 10;
const MAX_SECONDS = 300;
/** Covers the backoff of mail jobs, the operators' resends and the release of a killed process's jobs. */
const RECOVERY_TIMEOUT_MS = 180_000;
const SETUP_AND_SHUTDOWN_TIMEOUT_MS = 120_000;
const RECOVERY_POLL_INTERVAL_MS = 2000;
const MAX_PRINTED_VIOLATIONS = 30;

const { values } = parseArgs({ options: { seconds: { type: 'string', default: '60' } } });
const seconds = Number(values.seconds);
if (!Number.isInteger(seconds) || seconds < MIN_SECONDS || seconds > MAX_SECONDS) {
  console.error(
    `--seconds must be an integer from ${MIN_SECONDS} to ${MAX_SECONDS}, got "${values.seconds}"`,
  );
  process.exit(2);
}
const durationMs = seconds * 1000;

const environment = await createTestEnvironment({ TRUSTED_PROXY_COUNT: '1', OPERATOR_TIMEOUT_MS: '2000' });
const { standIns, variables } = environment;
const services = createServices({ ...readSettings(variables), databasePoolSize: 1 }, systemClock);
const db = services.unscopedDb;

function printCounts(title: string, names: string[]) {
  const counts = [...countOccurrences(names)].map(([name, count]) => `${name} ${count}`);
  console.log(`${title}: ${counts.join(', ')}`);
}

/** Returns the violations that remain when the recovery timeout ends. */
async function waitForRecovery(workload: Workload) {
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  let violations = await findViolations(db, workload, standIns.mail);
  while (violations.length > 0 && Date.now() < deadline) {
    await sleep(RECOVERY_POLL_INTERVAL_MS);
    violations = await findViolations(db, workload, standIns.mail);
  }
  return violations;
}

async function runSoak() {
  const school = await seedSoakSchool(services, durationMs / ENROLMENT_INTERVAL_MS);
  const cluster = await Cluster.start(variables);
  const client = new SoakClient(cluster.ports);
  const workload = new Workload(client, school, standIns);
  const databaseName = new URL(variables.DATABASE_URL).pathname.slice(1);
  console.log(`Running for ${seconds} s on ports ${cluster.ports.join(' and ')}, database ${databaseName}`);

  const deadline = Date.now() + durationMs;
  const [faultNames] = await Promise.all([
    injectFaults({ cluster, standIns, db }, deadline),
    workload.runUntil(deadline),
  ]);
  printCounts('Faults', faultNames);
  printCounts(
    'Acknowledged',
    Object.entries(workload.writes).flatMap(([kind, keys]) => keys.map(() => kind)),
  );
  printCounts('Retries', client.retryReasons);

  const recoveryStartTime = Date.now();
  const violations = await waitForRecovery(workload);
  console.log(`Waited ${Math.round((Date.now() - recoveryStartTime) / 1000)} s for recovery`);
  await cluster.stop();
  printCounts('Logged errors', cluster.listLoggedErrors());
  return [...cluster.unexpectedExits, ...violations];
}

function rejectOnTimeoutOrSignal() {
  const timeoutMs = durationMs + RECOVERY_TIMEOUT_MS + SETUP_AND_SHUTDOWN_TIMEOUT_MS;
  return new Promise<never>((_resolve, reject) => {
    setTimeout(() => reject(new Error(`The run exceeded its timeout of ${timeoutMs} ms`)), timeoutMs);
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => reject(new Error(`Received ${signal}`)));
    }
  });
}

const violations = await Promise.race([runSoak(), rejectOnTimeoutOrSignal()]).catch((error) => [error.stack]);
for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS)) {
  console.error(violation);
}
console.log(
  violations.length === 0 ? 'PASS: every invariant holds' : `FAIL: ${violations.length} violations`,
);
await closeServices(services);
await environment.close();
// Exiting also kills any server process that a failed run left running.
process.exit(violations.length === 0 ? 0 : 1);
