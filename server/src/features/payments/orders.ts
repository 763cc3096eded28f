import type { Selectable } from 'kysely';
import { runInSchool, type SchoolScope } from '../../core/access/schoolScope';
import type { PaymentOrders, Payments } from '../../core/db/schema.generated';
import type { Services } from '../../core/services';
import { listOrderAccounts, type OperatorAccount } from './accounts';

const PAYMENT_COLUMNS = ['guardianId', 'amount', 'status', 'chargeIds', 'isSandbox', 'createdAt'] as const;

export type Order = Selectable<PaymentOrders> & Pick<Selectable<Payments>, (typeof PAYMENT_COLUMNS)[number]>;

export interface OrderWithAccounts extends Order {
  accounts: OperatorAccount[];
}

type OrderFilter =
  { 'paymentOrders.id': string } | { requestId: string } | { guardianId: string; status: 'pending' };

export function listOrders({ db }: SchoolScope, filter: OrderFilter): Promise<Order[]> {
  return db
    .selectFrom('paymentOrders')
    .innerJoin('payments', 'payments.id', 'paymentOrders.paymentId')
    .selectAll('paymentOrders')
    .select(PAYMENT_COLUMNS)
    .where((eb) => eb.and(filter))
    .execute();
}

/** Finds an order of any school, with the keys that are valid for it. */
export async function findOrder(services: Services, orderId: string): Promise<OrderWithAccounts | undefined> {
  const row = await services.unscopedDb
    .selectFrom('paymentOrders')
    .select('schoolId')
    .where('id', '=', orderId)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  return runInSchool(services, row.schoolId, async (scope) => {
    const [order] = await listOrders(scope, { 'paymentOrders.id': orderId });
    return order && { ...order, accounts: await listOrderAccounts(scope, order) };
  });
}
