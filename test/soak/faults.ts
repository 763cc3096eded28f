import { sql } from 'kysely';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { OperatorFault } from '../../dev/stand-ins/OperatorStandIn';
import type { StandIns } from '../../dev/stand-ins/startStandIns';
import type { Database } from '../../server/src/core/db/database';
import type { Cluster } from './Cluster';

const OPERATOR_FAULTS: OperatorFault[] = ['outage', 'timeout', 'malformedResponse', 'emptyResponse'];
const CONNECTION_CUTS_PER_KILL = 8;

interface FaultTargets {
  cluster: Cluster;
  standIns: StandIns;
  /** A single connection to the run's temporary database. */
  db: Database;
}

function sleepUpTo(maxDurationMs: number) {
  return sleep(randomInt(maxDurationMs / 4, maxDurationMs));
}

async function cutConnections(db: Database) {
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`.execute(
    db,
  );
}

/** Injects overlapping faults until `deadline`, and returns their names. Every service is up afterwards. */
export async function injectFaults({ cluster, standIns, db }: FaultTargets, deadline: number) {
  const faultNames: string[] = [];

  async function disruptProcesses() {
    for (let cutIndex = 0; cutIndex < CONNECTION_CUTS_PER_KILL; cutIndex++) {
      await sleepUpTo(1600);
      await cutConnections(db);
      faultNames.push('connections cut');
    }
    await sleepUpTo(4000);
    const processIndex = randomInt(cluster.ports.length);
    await cluster.killProcess(processIndex);
    faultNames.push('process killed');
    await cluster.startProcess(processIndex);
  }

  async function disruptMail() {
    await sleepUpTo(20_000);
    standIns.mail.setAvailable(false);
    faultNames.push('mail outage');
    await sleepUpTo(5000);
    standIns.mail.setAvailable(true);
  }

  async function disruptOperators() {
    await sleepUpTo(10_000);
    standIns.payu.fault = standIns.autopay.fault = OPERATOR_FAULTS[randomInt(OPERATOR_FAULTS.length)]!;
    faultNames.push('operator outage');
    await sleepUpTo(4000);
    standIns.payu.fault = standIns.autopay.fault = null;
  }

  await Promise.all(
    [disruptProcesses, disruptMail, disruptOperators].map(async (disruptService) => {
      while (Date.now() < deadline) {
        await disruptService();
      }
    }),
  );
  return faultNames;
}
