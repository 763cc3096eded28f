import { routes, type PaymentProvider } from '@attendance/contract';
import type { FastifyRequest } from 'fastify';
import { randomBytes } from 'node:crypto';
import { runInSchool, type SchoolScope } from '../../core/access/schoolScope';
import { ApiError } from '../../core/errors';
import type { Services } from '../../core/services';
import type { Settings } from '../../core/settings/settings';
import type { OperatorAccount } from './accounts';
import { AutopayClient } from './adapters/AutopayClient';
import { OperatorError, OperatorRefusalError } from './adapters/operatorClient';
import type { CreatedOrder, OperatorClient, OrderRequest } from './adapters/operatorClient';
import { PayuClient } from './adapters/PayuClient';

const CALLBACK_ROUTES = {
  payu: { notification: routes.receivePayuNotification, return: routes.returnFromPayu },
  autopay: { notification: routes.receiveAutopayNotification, return: routes.returnFromAutopay },
};

export function buildCallbackUrls(
  { publicUrl }: Settings,
  operator: PaymentProvider,
): Pick<OrderRequest, 'notificationUrl' | 'returnUrl'> {
  return {
    notificationUrl: publicUrl + CALLBACK_ROUTES[operator].notification.path,
    returnUrl: publicUrl + CALLBACK_ROUTES[operator].return.path,
  };
}

export async function loadPayer(
  { db }: SchoolScope,
  userId: string,
  request: FastifyRequest,
): Promise<OrderRequest['payer']> {
  const user = await db
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, ipAddress: request.ip.replace(/^::ffff:/, '') };
}

export function createOperatorClient(
  { settings, clock }: Services,
  account: OperatorAccount,
  signal = AbortSignal.timeout(settings.operators.timeoutMs),
): OperatorClient {
  const { sandboxUrl, productionUrl } = settings.operators[account.operator];
  const connection = { baseUrl: account.isSandbox ? sandboxUrl : productionUrl, now: clock.now(), signal };
  return account.operator === 'payu'
    ? new PayuClient({ ...connection, keys: account.keys })
    : new AutopayClient({ ...connection, keys: account.keys });
}

/** A guardian sees only that the operator is unavailable, so the settings screen shows the refusal. */
async function recordRefusalState(
  services: Services,
  account: OperatorAccount,
  isLastOrderRefused: boolean,
): Promise<void> {
  if (account.id !== null && account.isLastOrderRefused !== isLastOrderRefused) {
    await runInSchool(services, account.schoolId, ({ db }) =>
      db.updateTable('operatorAccounts').set({ isLastOrderRefused }).where('id', '=', account.id).execute(),
    );
  }
}

/** Each call uses a new order id. `refusalCode` is the API error for a request that the operator refuses. */
export async function createOperatorOrder(
  services: Services,
  account: OperatorAccount,
  details: Pick<OrderRequest, 'amount' | 'description' | 'payer'>,
  refusalCode: 'operator_unavailable' | 'operator_keys_rejected',
): Promise<CreatedOrder & { id: string }> {
  const { operator } = account;
  const orderId = randomBytes(16).toString('hex');
  try {
    const request = { ...details, ...buildCallbackUrls(services.settings, operator), orderId };
    const order = await createOperatorClient(services, account).createOrder(request);
    await recordRefusalState(services, account, false);
    return { ...order, id: orderId };
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    services.logger.warn({ reason: error.message, operator, accountId: account.id }, 'Order creation failed');
    if (error instanceof OperatorRefusalError) {
      await recordRefusalState(services, account, true);
      throw new ApiError(refusalCode, `Operator ${operator} refused the order`);
    }
    throw new ApiError('operator_unavailable', `Operator ${operator} gave no valid response`);
  }
}
