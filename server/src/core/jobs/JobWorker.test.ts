import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { recordHeartbeat, releaseAbandonedJobs } from './heartbeat';
import { defineJob, enqueueJobs } from './job';
import { JobWorker } from './JobWorker';

const server = await startTestServer();
const { db } = server;

async function addLockedJob(workerId: string, lockAge: string) {
  await sql`select graphile_worker.add_job('lockedJob', job_key => ${workerId})`.execute(db);
  await sql`
    update graphile_worker._private_jobs set locked_by = ${workerId}, locked_at = now() - ${lockAge}::interval
    where key = ${workerId}`.execute(db);
}

async function hasLockedJob(workerId: string) {
  const { rows } = await sql`select id from graphile_worker.jobs where locked_by = ${workerId}`.execute(db);
  return rows.length > 0;
}

test('the job of a worker without a heartbeat is released', async () => {
  await addLockedJob('killed', '31 seconds');

  await releaseAbandonedJobs(db);

  expect(await hasLockedJob('killed')).toBe(false);
});

test('a long job of a live worker stays locked', async () => {
  await addLockedJob('live', '1 hour');
  await recordHeartbeat(db, 'live');

  await releaseAbandonedJobs(db);

  expect(await hasLockedJob('live')).toBe(true);
});

test("a job stays locked before a new worker's first heartbeat", async () => {
  await addLockedJob('new', '1 second');

  await releaseAbandonedJobs(db);

  expect(await hasLockedJob('new')).toBe(true);
});

test("jobs still run after the database fails to record a job's completion", async () => {
  // A sequence counts the failures, because its increments survive the rollback.
  await sql`
    create sequence completion_attempts;
    create function fail_first_completion() returns trigger language plpgsql as $$
    begin
      assert nextval('completion_attempts') > 1;
      return old;
    end $$;
    create trigger fail_first_completion before delete on graphile_worker._private_jobs
      for each row execute function fail_first_completion()`.execute(db);
  const hasCompletionFailed = async () =>
    (await sql`select from completion_attempts where is_called`.execute(db)).rows.length > 0;
  const runNames: string[] = [];
  const job = defineJob<{ name: string }>('recordName', async ({ name }) => {
    runNames.push(name);
  });
  const worker = new JobWorker(server.services, [job], []);
  await worker.start();
  onTestFinished(() => worker.stop());
  await enqueueJobs(db, job, [{ name: 'first' }]);
  await expect.poll(hasCompletionFailed, { timeout: 20_000 }).toBe(true);

  await enqueueJobs(db, job, [{ name: 'second' }]);

  await expect.poll(() => runNames, { timeout: 20_000 }).toEqual(['first', 'second']);
});
