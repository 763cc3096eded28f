import { Logger, parseCronItems, run } from 'graphile-worker';
import type { Runner, RunnerOptions, TaskList, WorkerEvents } from 'graphile-worker';
import { describeError } from '../monitoring/logger';
import type { Services } from '../services';
import type { Job, Sweep } from './job';

const WORKER_CONCURRENCY = 3;

/** The queue stores the message of a job's last error, and a mail server's message quotes the address. */
function throwRedactedError(cause: unknown): never {
  const { type, code } = describeError(cause);
  throw new Error(code ?? type, { cause });
}

export function buildWorkerOptions(services: Services, jobs: Job<never>[], sweeps: Sweep[]): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload) => job.run(payload as never, services).catch(throwRedactedError);
  }
  for (const sweep of sweeps) {
    taskList[sweep.name] = () => sweep.run(services).catch(throwRedactedError);
  }
  // The library's own log lines quote error messages, which can hold e-mail addresses.
  return {
    pgPool: services.pool,
    taskList,
    noHandleSignals: true,
    // With batching, a failure to record a job's result stops the runner. Without it, the failure
    // is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => () => undefined),
  };
}

export function startRunner(
  services: Services,
  jobs: Job<never>[],
  sweeps: Sweep[],
  events: WorkerEvents,
): Promise<Runner> {
  events.on('job:error', ({ job, error }) => {
    services.errorReporter.reportError((error as Error).cause ?? error, job.task_identifier);
  });
  return run({
    ...buildWorkerOptions(services, jobs, sweeps),
    events,
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(
      sweeps.map(({ name }) => ({
        task: name,
        match: '* * * * *',
        options: { maxAttempts: 1, jobKey: name, priority: -1 },
      })),
    ),
  });
}
