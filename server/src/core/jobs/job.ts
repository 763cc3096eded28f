import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Services } from '../services';

/** Background work, retried with backoff when it throws. A payload never holds a token or secret link. */
export interface Job<Payload> {
  name: string;
  run: (payload: Payload, services: Services) => Promise<void>;
}

/** Runs every minute and processes whatever the clock says is due. It must be safe to repeat. */
export interface Sweep {
  name: string;
  run: (services: Services) => Promise<void>;
}

export function defineJob<Payload extends object>(name: string, run: Job<Payload>['run']): Job<Payload> {
  return { name, run };
}

export function defineSweep(name: string, run: Sweep['run']): Sweep {
  return { name, run };
}

const URGENT_BATCH_SIZE = 50;

/** Adds one job per payload in the transaction of `db`, so a rollback discards them. */
export async function enqueueJobs<Payload>(
  db: Database,
  job: Job<Payload>,
  payloads: readonly Payload[],
): Promise<void> {
  if (payloads.length > 0) {
    // A mass mailing yields to small batches, such as a password reset or one class's cancellation.
    const priority = payloads.length > URGENT_BATCH_SIZE ? 1 : 0;
    await sql`select enqueue_jobs(${job.name}, ${JSON.stringify(payloads)}, ${priority})`.execute(db);
  }
}
