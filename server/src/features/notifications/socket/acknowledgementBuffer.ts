import { isAnyId } from '../../../core/db/queryHelpers';
import { WriteBuffer } from '../../../core/db/WriteBuffer';
import type { Services } from '../../../core/services';

const FLUSH_DELAY_MS = 100;

async function markDelivered({ unscopedDb, clock }: Services, notificationIds: string[]): Promise<void> {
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

/** Collects the acknowledgements of many sockets into one update. A lost one only repeats a delivery. */
export function createAcknowledgementBuffer(services: Services): WriteBuffer {
  return new WriteBuffer({
    delayMs: FLUSH_DELAY_MS,
    writeBatch: (notificationIds) => markDelivered(services, notificationIds),
    onError: (error) => services.logger.warn({ err: error }, 'Acknowledgement write failed'),
  });
}
