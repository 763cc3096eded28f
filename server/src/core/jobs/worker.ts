import { Logger, parseCronItems, run, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Services } from '../services';
import type { Job, Sweep } from './job';

const WORKER_CONCURRENCY = 3;

export function buildWorkerOptions(services: Services, jobs: Job<never>[], sweeps: Sweep[]): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload) => job.run(payload as never, services);
  }
  for (const sweep of sweeps) {
    taskList[sweep.name] = () => sweep.run(services);
  }
  // The library's own log lines quote error messages, which can hold e-mail addresses.
  return {
    pgPool: services.pool,
    taskList,
    noHandleSignals: true,
    logger: new Logger(() => () => undefined),
  };
}

export async function startWorker(services: Services, jobs: Job<never>[], sweeps: Sweep[]): Promise<Runner> {
  const runner = await run({
    ...buildWorkerOptions(services, jobs, sweeps),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(
      sweeps.map(({ name }) => ({
        task: name,
        match: '* * * * *',
        options: { maxAttempts: 1, jobKey: name, priority: -1 },
      })),
    ),
  });
  runner.events.on('job:error', ({ job, error }) => {
    services.errorReporter.reportError(error, job.task_identifier);
  });
  return runner;
}
