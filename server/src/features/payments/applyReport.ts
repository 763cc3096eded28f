import { runInSchool, type SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import type { Services } from '../../core/services';
import { createPendingPayment, flagPendingPayments, settlePayment } from '../billing';
import { getMerchantId, isSandboxAllowed } from './accounts';
import { ORDER_CURRENCY, ORDER_VALIDITY_MS } from './adapters/operatorClient';
import type { OperatorTransaction, OrderReport } from './adapters/operatorClient';
import { listOrders, type Order, type OrderWithAccounts } from './orders';

function matchesOrder(report: OrderReport, order: OrderWithAccounts): boolean {
  return (
    report.orderId === order.id &&
    order.accounts.some((account) => getMerchantId(account) === report.merchantId) &&
    report.transactions.every(
      ({ amount, currency, reference }) =>
        amount === order.amount &&
        currency === ORDER_CURRENCY &&
        (order.operator === 'autopay' || reference === order.operatorReference),
    )
  );
}

/** PayU's status query gives no time of payment. The order's creation is closer to it than the check is. */
function resolvePaymentTime(reportedTime: Date | null, { createdAt }: Order, now: Date): Date {
  if (reportedTime === null || reportedTime < createdAt) {
    return createdAt;
  }
  return reportedTime < now ? reportedTime : now;
}

async function recordPaidTransactions(
  scope: SchoolScope,
  order: Order,
  transactions: OperatorTransaction[],
): Promise<void> {
  const { guardianId, amount, chargeIds, isSandbox, operator: provider } = order;
  const paidReferences = [...order.paidReferences];
  for (const { reference, paidAt } of transactions) {
    if (paidReferences.includes(reference)) {
      continue;
    }
    // A further transaction, or one whose payment was voided, is recorded as a new payment.
    const needsNewPayment = paidReferences.length > 0 || order.status === 'voided';
    const paymentId = needsNewPayment
      ? (await createPendingPayment(scope, { guardianId, amount, chargeIds, isSandbox, provider })).id
      : order.paymentId;
    await settlePayment(scope, {
      paymentId,
      status: 'succeeded',
      providerReference: reference,
      paidAt: resolvePaymentTime(paidAt, order, scope.now),
    });
    paidReferences.push(reference);
  }
  await scope.db.updateTable('paymentOrders').set({ paidReferences }).where('id', '=', order.id).execute();
}

async function applyTransactions(
  scope: SchoolScope,
  order: Order,
  transactions: OperatorTransaction[],
): Promise<void> {
  const statuses = new Set(transactions.map(({ status }) => status));
  // A link that was never opened has no transaction, and it can be paid until it expires.
  const isExpired = scope.now.getTime() - order.createdAt.getTime() >= ORDER_VALIDITY_MS;
  if (statuses.has('succeeded')) {
    await recordPaidTransactions(
      scope,
      order,
      transactions.filter(({ status }) => status === 'succeeded'),
    );
  } else if (statuses.has('unknown')) {
    await flagPendingPayments(scope, [order.paymentId], 'unknown_status');
  } else if (!statuses.has('pending') && (statuses.has('failed') || isExpired)) {
    await settlePayment(scope, { paymentId: order.paymentId, status: 'failed' });
  }
}

/**
 * The only path from an operator's report to the ledger, for notifications and status queries alike.
 * Returns false, and changes nothing, if the merchant, amount or currency differs from the order's.
 */
export async function applyReport(
  services: Services,
  order: OrderWithAccounts,
  report: OrderReport,
): Promise<boolean> {
  if (!matchesOrder(report, order)) {
    services.logger.warn({ paymentId: order.paymentId }, 'Operator report does not match its order');
    return false;
  }
  await runInSchool(services, order.schoolId, async (scope) => {
    await lockSchool(scope);
    const [currentOrder] = await listOrders(scope, { 'paymentOrders.id': order.id });
    if (currentOrder && (!order.isSandbox || (await isSandboxAllowed(scope)))) {
      await applyTransactions(scope, currentOrder, report.transactions);
    }
  });
  return true;
}
