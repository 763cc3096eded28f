import type { Services } from '../../core/services';
import { OperatorError, type OperatorClient, type OrderReport } from './adapters/operatorClient';
import { applyReport } from './applyReport';
import { createOperatorClient } from './operatorCalls';
import { findOrder, type Order } from './orders';

type FetchReport = (client: OperatorClient, order: Order) => Promise<OrderReport>;

/** Tries each of the order's keys until the operator answers. A failure is logged and changes nothing. */
async function fetchAndApplyReport(
  services: Services,
  orderId: string,
  timeoutMs: number,
  fetchReport: FetchReport,
): Promise<void> {
  const order = await findOrder(services, orderId);
  if (!order) {
    return;
  }
  const signal = AbortSignal.timeout(timeoutMs);
  for (const account of order.accounts) {
    try {
      await applyReport(
        services,
        order,
        await fetchReport(createOperatorClient(services, account, signal), order),
      );
      return;
    } catch (error) {
      if (!(error instanceof OperatorError)) {
        throw error;
      }
      services.logger.warn(
        { reason: error.message, paymentId: order.paymentId },
        'Order status query failed',
      );
    }
  }
}

export function checkOrder(services: Services, orderId: string): Promise<void> {
  const { timeoutMs } = services.settings.operators;
  return fetchAndApplyReport(services, orderId, timeoutMs, (client, order) => client.fetchReport(order));
}

/** Cancels an order unless it is paid. It has half the timeout, because creating a new order follows. */
export function cancelUnpaidOrder(services: Services, orderId: string): Promise<void> {
  const timeoutMs = Math.floor(services.settings.operators.timeoutMs / 2);
  return fetchAndApplyReport(services, orderId, timeoutMs, async (client, order) => {
    const report = await client.fetchReport(order);
    if (report.transactions.some(({ status }) => status === 'succeeded')) {
      return report;
    }
    await client.cancelOrder(order);
    return client.fetchReport(order);
  });
}
