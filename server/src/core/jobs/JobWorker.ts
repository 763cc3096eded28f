import type { Runner, WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';
import { recordHeartbeat, releaseAbandonedJobs } from './heartbeat';
import type { Job, Sweep } from './job';
import { startRunner } from './worker';

const SUPERVISION_INTERVAL_MS = 5000;

/** Keeps one runner alive through database failures, and releases the jobs of runners that are gone. */
export class JobWorker {
  private readonly stopController = new AbortController();
  private supervisionLoops: Promise<void>[] = [];
  private runner: Runner | null = null;
  private runnerId: string | null = null;
  private hasFetchFailed = false;

  constructor(
    private readonly services: Services,
    private readonly jobs: Job<never>[],
    private readonly sweeps: Sweep[],
  ) {}

  async start(): Promise<void> {
    await this.ensureRunner();
    // Separate loops, because a runner that is finishing its jobs still needs its heartbeat.
    this.supervisionLoops = [
      this.repeatUntilStopped(() => this.ensureRunner()),
      this.repeatUntilStopped(() => this.sendHeartbeat()),
    ];
  }

  /** Finishes the jobs in flight. */
  async stop(): Promise<void> {
    this.stopController.abort();
    await Promise.all(this.supervisionLoops);
    await this.runner?.stop();
  }

  private async ensureRunner(): Promise<void> {
    // A failed fetch may have locked a job that this runner never received. Retiring its id releases that job.
    if (this.hasFetchFailed) {
      await this.runner?.stop();
      this.hasFetchFailed = false;
    }
    this.runner ??= await startRunner(this.services, this.jobs, this.sweeps, this.createEvents());
  }

  private createEvents(): WorkerEvents {
    const events = new EventEmitter() as WorkerEvents;
    events.on('pool:create', ({ workerPool }) => (this.runnerId = workerPool.id));
    events.on('worker:getJob:error', () => (this.hasFetchFailed = true));
    events.on('stop', () => (this.runner = null));
    return events;
  }

  private async sendHeartbeat(): Promise<void> {
    if (this.runnerId) {
      await recordHeartbeat(this.services.unscopedDb, this.runnerId);
    }
    await releaseAbandonedJobs(this.services.unscopedDb);
  }

  private async repeatUntilStopped(action: () => Promise<void>): Promise<void> {
    const { signal } = this.stopController;
    while (!signal.aborted) {
      try {
        await sleep(SUPERVISION_INTERVAL_MS, undefined, { signal });
        await action();
      } catch (error) {
        if (!signal.aborted) {
          this.services.logger.warn({ err: error }, 'Job worker supervision failed');
        }
      }
    }
  }
}
