import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/db/database';
import { defineSweep } from '../../core/jobs/job';

/** Rows that a request has locked are left for the next sweep, which rules out a deadlock. */
async function updateStatus(
  db: Database,
  status: 'expired' | 'used',
  condition: RawBuilder<boolean>,
): Promise<void> {
  const makeupIds = db.selectFrom('makeups').select('id').where(condition).forNoKeyUpdate().skipLocked();
  await db.updateTable('makeups').set({ status }).where('id', 'in', makeupIds).execute();
}

/** Stores the statuses that depend only on time: an unbooked make-up expires, and a no-show spends a booking. */
export const settleMakeupsSweep = defineSweep('settleMakeups', async ({ unscopedDb, clock }) => {
  const now = clock.now();
  await updateStatus(unscopedDb, 'expired', sql`status = 'available' and expires_at <= ${now}`);
  await updateStatus(
    unscopedDb,
    'used',
    sql`status = 'booked' and (select starts_at from classes where id = makeups.target_class_id) <= ${now}`,
  );
});
