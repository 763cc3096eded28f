import { DAY_MS, HOUR_MS, MINUTE_MS } from '@attendance/contract';
import { runInSchool } from '../../core/access/schoolScope';
import { defineSweep } from '../../core/jobs/job';
import type { Services } from '../../core/services';
import { flagPendingPayments } from '../billing';
import { checkOrder } from './checkOrder';
import type { Order } from './orders';

export const FIRST_CHECK_DELAY_MS = 10 * MINUTE_MS;
const MAX_CHECK_INTERVAL_MS = 12 * HOUR_MS;
const BATCH_SIZE = 20;
const MAX_BATCH_COUNT = 5;

type DueOrder = Pick<Order, 'id' | 'schoolId' | 'paymentId' | 'status' | 'createdAt'>;

/** The interval doubles up to its maximum, and one check falls exactly on the age of a day. */
function calculateNextCheckTime({ status, createdAt }: DueOrder, now: Date): Date | null {
  const ageMs = now.getTime() - createdAt.getTime();
  const nextAgeMs = ageMs + Math.min(ageMs, MAX_CHECK_INTERVAL_MS);
  if (status === 'succeeded') {
    return null;
  }
  // A failed or voided attempt is checked for a day too, because its link may still be paid.
  if (ageMs < DAY_MS) {
    return new Date(createdAt.getTime() + Math.min(nextAgeMs, DAY_MS));
  }
  return status === 'pending' ? new Date(createdAt.getTime() + nextAgeMs) : null;
}

function listDueOrders({ unscopedDb, clock }: Services): Promise<DueOrder[]> {
  return unscopedDb
    .selectFrom('paymentOrders')
    .innerJoin('payments', 'payments.id', 'paymentOrders.paymentId')
    .select(['paymentOrders.id', 'paymentOrders.schoolId', 'paymentId', 'status', 'createdAt'])
    .where('nextCheckAt', '<=', clock.now())
    .orderBy('nextCheckAt')
    .limit(BATCH_SIZE)
    .execute();
}

async function recheckOrder(services: Services, order: DueOrder): Promise<void> {
  const now = services.clock.now();
  // Rescheduling first claims the order, so overlapping sweeps query it once.
  const claimedOrder = await services.unscopedDb
    .updateTable('paymentOrders')
    .set({ nextCheckAt: calculateNextCheckTime(order, now) })
    .where('id', '=', order.id)
    .where('nextCheckAt', '<=', now)
    .returning('id')
    .executeTakeFirst();
  if (!claimedOrder || order.status === 'succeeded') {
    return;
  }
  await checkOrder(services, order.id);
  if (now.getTime() - order.createdAt.getTime() >= DAY_MS) {
    await runInSchool(services, order.schoolId, (scope) =>
      flagPendingPayments(scope, [order.paymentId], 'long_pending'),
    );
  }
}

export const recheckPaymentsSweep = defineSweep('recheckPayments', async (services) => {
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex++) {
    const orders = await listDueOrders(services);
    await Promise.all(orders.map((order) => recheckOrder(services, order)));
    if (orders.length < BATCH_SIZE) {
      return;
    }
  }
});
