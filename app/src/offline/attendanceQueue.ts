import type { Mark } from '@attendance/contract';
import { MutationObserver, onlineManager, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { ApiError } from '../api/apiError';
import type { Services } from '../services';
import { Journal, type ChildNames, type JournalRecord, type NamedJournalRecord } from './journal';
import { sendRecord } from './sendRecord';

const JOURNAL_POLL_INTERVAL_MS = 5000;
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

export interface MarkBatch extends Pick<JournalRecord, 'membershipId' | 'markedClass'> {
  marks: Mark[];
  childNames: ChildNames;
}

export interface QueueState {
  records: NamedJournalRecord[];
}

/** Counts a child once per class, however often the mark was corrected. */
export function countUnsentMarks({ records }: QueueState): number {
  const marks = records.flatMap(({ unsentMarks }) => unsentMarks);
  return new Set(marks.map(({ classId, childId }) => `${classId}:${childId}`)).size;
}

/** Runs one mutation for each journal record until the server has answered it. */
export class AttendanceQueue {
  /** A copy of the journal. It never holds a record that is not in storage. */
  readonly store = createStore<QueueState>(() => ({ records: [] }));
  private readonly services: Services;
  private readonly queryClient: QueryClient;
  private readonly userId: string;
  private readonly storeCache: () => Promise<void>;
  private readonly journal: Journal;
  private lastUpdate: Promise<unknown> = Promise.resolve();
  private isRunning = false;

  constructor(services: Services, queryClient: QueryClient, userId: string, storeCache: () => Promise<void>) {
    this.services = services;
    this.queryClient = queryClient;
    this.userId = userId;
    this.storeCache = storeCache;
    this.journal = new Journal(services.platform.storage, userId);
  }

  /** Restores the journal, and polls it for the records of other tabs. Returns the function that stops it. */
  start(): () => void {
    const reloadJournal = (): void => void this.updateJournal().catch(console.warn);
    const timer = setInterval(reloadJournal, JOURNAL_POLL_INTERVAL_MS);
    this.isRunning = true;
    reloadJournal();
    return () => {
      this.isRunning = false;
      clearInterval(timer);
    };
  }

  /** Resolves once the marks are in storage, and rejects if they cannot be stored. */
  saveBatch({ membershipId, markedClass, marks, childNames }: MarkBatch): Promise<void> {
    const { platform, clock } = this.services;
    const { id, groupName, date, startTime } = markedClass;
    const record: JournalRecord = {
      batchId: platform.generateId(),
      membershipId,
      markedClass: { id, groupName, date, startTime },
      savedAt: clock.now().toISOString(),
      unsentMarks: marks,
      refusedMarks: [],
    };
    platform.requestPersistentStorage?.().catch(console.warn);
    return this.updateJournal(() => this.journal.addRecord(record, childNames));
  }

  /** Queues refused marks under a new batch id, since the server repeats its answer to the old one. */
  async resendRefusals(record: NamedJournalRecord): Promise<void> {
    await this.saveBatch({ ...record, marks: record.refusedMarks });
    await this.dismissRefusals(record);
  }

  dismissRefusals({ batchId }: JournalRecord): Promise<void> {
    return this.updateJournal(() => this.journal.removeRecord(batchId));
  }

  /** Runs `write` and reloads the journal. Updates run in sequence, so an older read cannot finish last. */
  private updateJournal(write?: () => Promise<void>): Promise<void> {
    const update = this.lastUpdate.then(async () => {
      await write?.();
      const records = await this.journal.readRecords();
      if (JSON.stringify(records) !== JSON.stringify(this.store.getState().records)) {
        this.store.setState({ records });
      }
      records.forEach((record) => this.ensureMutation(record));
    });
    this.lastUpdate = update.catch(() => undefined);
    return update;
  }

  private ensureMutation(record: JournalRecord): void {
    const mutationKey = ['markAttendanceBulk', record.batchId];
    if (
      !this.isRunning ||
      record.unsentMarks.length === 0 ||
      this.queryClient.isMutating({ mutationKey }) > 0
    ) {
      return;
    }
    const observer = new MutationObserver(this.queryClient, {
      mutationKey,
      mutationFn: () => this.deliverRecord(record),
      // The batches of one class are sent in order, and never block those of another.
      scope: { id: record.markedClass.id },
      retry: () => this.isRunning,
      retryDelay: (failureCount) => Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    });
    // The mutation rejects only after the queue has stopped. Its record then waits for the next start.
    observer
      .mutate()
      .catch(() => undefined)
      .finally(() => observer.reset());
  }

  private async deliverRecord(record: JournalRecord): Promise<void> {
    const refusedMarks = await sendRecord(this.services.callApi, this.userId, record);
    // The record overlays the cached rosters, so it stays until they have been refetched and stored.
    // A fetch already in flight may have read them before the marks were stored.
    await this.queryClient.cancelQueries({ type: 'active' });
    await this.queryClient.invalidateQueries();
    if (!onlineManager.isOnline()) {
      throw new ApiError('offline');
    }
    await this.storeCache();
    await this.updateJournal(() =>
      refusedMarks.length > 0
        ? this.journal.storeRefusals(record, refusedMarks)
        : this.journal.removeRecord(record.batchId),
    );
  }
}
