import { sql } from 'kysely';
import type { Database } from '../db/database';

// Liveness is measured by the database's clock, which also timestamps the queue's locks.
const expiryTime = sql`now() - interval '30 seconds'`;

export async function recordHeartbeat(unscopedDb: Database, workerId: string): Promise<void> {
  await sql`
    insert into worker_heartbeats (id, updated_at) values (${workerId}, now())
    on conflict (id) do update set updated_at = now()`.execute(unscopedDb);
}

/** Unlocks the jobs of workers whose heartbeat has expired. The queue itself would wait four hours. */
export async function releaseAbandonedJobs(unscopedDb: Database): Promise<void> {
  await sql`delete from worker_heartbeats where updated_at < ${expiryTime}`.execute(unscopedDb);
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${expiryTime} and locked_by not in (select id from worker_heartbeats)`.execute(
    unscopedDb,
  );
}
