import { defineSweep } from '../../core/jobs/job';

/** Stores the statuses that time alone brings about: an unbooked make-up expires, and a no-show spends it. */
export const settleMakeupsSweep = defineSweep('settleMakeups', async ({ unscopedDb, clock }) => {
  const now = clock.now();
  await unscopedDb
    .updateTable('makeups')
    .set({ status: 'expired' })
    .where('status', '=', 'available')
    .where('expiresAt', '<=', now)
    .execute();
  await unscopedDb
    .updateTable('makeups')
    .from('classes')
    .set({ status: 'used' })
    .whereRef('classes.id', '=', 'makeups.targetClassId')
    .where('makeups.status', '=', 'booked')
    .where('classes.startsAt', '<=', now)
    .execute();
});
