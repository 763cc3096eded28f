import type { Services } from '../services';
import type { Settings } from '../settings/settings';
import type { Database } from './database';
import { retryOnDeadlock } from './retryOnDeadlock';

export interface UnscopedTransaction {
  /** An open transaction that bypasses row-level security. `enterSchoolScope` restricts it. */
  unscopedDb: Database;
  now: Date;
  settings: Settings;
  /** The payloads that are broadcast if the transaction commits. */
  pendingSignals: string[];
}

export function runInTransaction<Result>(
  { unscopedDb, clock, settings, signalBuffer }: Services,
  action: (transaction: UnscopedTransaction) => Promise<Result>,
): Promise<Result> {
  return retryOnDeadlock(async () => {
    const pendingSignals: string[] = [];
    const result = await unscopedDb
      .transaction()
      .execute((transaction) =>
        action({ unscopedDb: transaction, now: clock.now(), settings, pendingSignals }),
      );
    signalBuffer.add(pendingSignals);
    return result;
  });
}
