import { ONLINE_PAYMENT_LIMITS, type StartedPayment, type StartPaymentInput } from '@attendance/contract';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { runInSchool, type SchoolScope } from '../../core/access/schoolScope';
import { requireGuardianId, type MemberScope } from '../../core/access/memberScope';
import { lockSchool } from '../../core/db/lockSchool';
import { ApiError } from '../../core/errors';
import type { Services } from '../../core/services';
import { createPendingPayment, quoteOpenCharges } from '../billing';
import { requireActiveAccount, type OperatorAccount } from './accounts';
import type { CreatedOrder, OrderRequest } from './adapters/operatorClient';
import { cancelUnpaidOrder } from './checkOrder';
import { decryptText, encryptText } from './encryption';
import { createOperatorOrder, loadPayer } from './operatorCalls';
import { listOrders } from './orders';
import { FIRST_CHECK_DELAY_MS } from './recheckSweep';
import { isAnyId } from '../../core/db/queryHelpers';

const DESCRIPTION_PREFIXES = { pl: 'Opłata za zajęcia', en: 'Class fees' };

/** Stored under the idempotency key, so it holds no key and no link. */
interface PaymentRequest extends StartPaymentInput {
  requestId: string;
  schoolId: string;
  userId: string;
  guardianId: string;
  chargeIds: string[];
}

interface OrderDraft extends Pick<OrderRequest, 'amount' | 'description' | 'payer'> {
  account: OperatorAccount;
  chargeIds: string[];
}

export function createPaymentRequest(
  scope: MemberScope,
  input: StartPaymentInput,
  chargeIds: string[],
): PaymentRequest {
  const { school, member } = scope;
  return {
    ...input,
    chargeIds,
    requestId: randomUUID(),
    schoolId: school.id,
    userId: member.userId,
    guardianId: requireGuardianId(scope),
  };
}

async function findStartedPayment(
  scope: SchoolScope,
  { requestId }: PaymentRequest,
): Promise<StartedPayment | undefined> {
  const [order] = await listOrders(scope, { requestId });
  return order && { paymentId: order.paymentId, redirectUrl: decryptText(scope, order.encryptedRedirectUrl) };
}

/** Cancels the guardian's pending attempts for the same charges. Returns one that turned out to be paid. */
async function closeEarlierAttempts(
  services: Services,
  request: PaymentRequest,
): Promise<StartedPayment | undefined> {
  const { schoolId, guardianId, requestId } = request;
  const pendingOrders = await runInSchool(services, schoolId, (scope) =>
    listOrders(scope, { guardianId, status: 'pending' }),
  );
  const earlierOrders = pendingOrders.filter(
    (order) => order.requestId !== requestId && order.chargeIds.some((id) => request.chargeIds.includes(id)),
  );
  if (earlierOrders.length === 0) {
    return undefined;
  }
  await Promise.all(earlierOrders.map((order) => cancelUnpaidOrder(services, order.id)));
  const paymentIds = earlierOrders.map((order) => order.paymentId);
  const paidPayment = await runInSchool(services, schoolId, ({ db }) =>
    db
      .selectFrom('payments')
      .select('id')
      .where(isAnyId('id', paymentIds))
      .where('status', '=', 'succeeded')
      .executeTakeFirst(),
  );
  return paidPayment && { paymentId: paidPayment.id, redirectUrl: null };
}

async function draftOrder(
  scope: SchoolScope,
  request: PaymentRequest,
  httpRequest: FastifyRequest,
): Promise<OrderDraft> {
  const account = await requireActiveAccount(scope, request.operator);
  const { amount, chargeIds } = await quoteOpenCharges(scope, request);
  if (amount > ONLINE_PAYMENT_LIMITS.amount) {
    throw new ApiError(
      'online_payment_too_large',
      `Amount ${amount} exceeds ${ONLINE_PAYMENT_LIMITS.amount}`,
    );
  }
  const payer = await loadPayer(scope, request.userId, httpRequest);
  const { transferReference } = await scope.db
    .selectFrom('guardians')
    .select('transferReference')
    .where('id', '=', request.guardianId)
    .executeTakeFirstOrThrow();
  // The reference identifies the family to the office without giving the operator a child's name.
  const description = `${DESCRIPTION_PREFIXES[payer.language]} ${transferReference}, ${scope.school.name}`;
  return { account, amount, chargeIds, payer, description };
}

async function storeOrder(
  scope: SchoolScope,
  request: PaymentRequest,
  { account, amount, chargeIds, payer }: OrderDraft,
  { id, operatorReference, redirectUrl }: CreatedOrder & { id: string },
): Promise<StartedPayment> {
  const { guardianId, operator, requestId, returnTarget } = request;
  await lockSchool(scope);
  const concurrentResult = await findStartedPayment(scope, request);
  if (concurrentResult) {
    return concurrentResult;
  }
  if ((await requireActiveAccount(scope, operator)).id !== account.id) {
    throw new ApiError('conflict', `The keys for operator ${operator} changed while the order was created`);
  }
  const payment = await createPendingPayment(scope, {
    guardianId,
    amount,
    chargeIds,
    provider: operator,
    providerReference: operatorReference,
    isSandbox: account.isSandbox,
  });
  await scope.db
    .insertInto('paymentOrders')
    .values({
      id,
      paymentId: payment.id,
      requestId,
      operator,
      accountId: account.id,
      operatorReference,
      encryptedRedirectUrl: encryptText(scope, redirectUrl),
      returnTarget,
      language: payer.language,
      nextCheckAt: new Date(scope.now.getTime() + FIRST_CHECK_DELAY_MS),
    })
    .execute();
  return { paymentId: payment.id, redirectUrl };
}

/**
 * The payment is stored only after the operator has accepted the order, so an outage leaves no record.
 * The link is returned only after that, so nobody can pay an order that is not stored.
 */
export async function startPayment(
  request: PaymentRequest,
  services: Services,
  httpRequest: FastifyRequest,
): Promise<StartedPayment> {
  const { schoolId } = request;
  const existingPayment =
    (await runInSchool(services, schoolId, (scope) => findStartedPayment(scope, request))) ??
    (await closeEarlierAttempts(services, request));
  if (existingPayment) {
    return existingPayment;
  }
  const draft = await runInSchool(services, schoolId, (scope) => draftOrder(scope, request, httpRequest));
  const order = await createOperatorOrder(services, draft.account, draft, 'operator_unavailable');
  return runInSchool(services, schoolId, (scope) => storeOrder(scope, request, draft, order));
}
