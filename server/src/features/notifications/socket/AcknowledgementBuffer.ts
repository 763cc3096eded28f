import { isAnyId } from '../../../core/db/queryHelpers';
import type { Services } from '../../../core/services';

const FLUSH_DELAY_MS = 100;

/** Collects the acknowledgements of many sockets into one update. */
export class AcknowledgementBuffer {
  private readonly pendingIds = new Set<string>();
  private flushTimer: NodeJS.Timeout | undefined;
  private lastWrite = Promise.resolve();

  constructor(private readonly services: Services) {}

  add(notificationId: string): void {
    this.pendingIds.add(notificationId);
    this.flushTimer ??= setTimeout(() => this.flush(), FLUSH_DELAY_MS);
  }

  /** Never rejects: a lost acknowledgement only repeats a delivery. */
  flush(): Promise<void> {
    const notificationIds = [...this.pendingIds];
    this.pendingIds.clear();
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    if (notificationIds.length > 0) {
      this.lastWrite = this.lastWrite
        .then(() => this.markDelivered(notificationIds))
        .catch((error: unknown) => this.services.logger.warn({ err: error }, 'Acknowledgement write failed'));
    }
    return this.lastWrite;
  }

  private async markDelivered(notificationIds: string[]): Promise<void> {
    const { unscopedDb, clock } = this.services;
    // A locked row is being marked seen or deleted, and waiting for it could deadlock.
    const unlockedIds = unscopedDb
      .selectFrom('notifications')
      .select('id')
      .where(isAnyId('id', notificationIds))
      .where('deliveredAt', 'is', null)
      .forNoKeyUpdate()
      .skipLocked();
    await unscopedDb
      .updateTable('notifications')
      .set({ deliveredAt: clock.now() })
      .where('id', 'in', unlockedIds)
      .execute();
  }
}
