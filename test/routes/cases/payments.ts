import type { PaymentProvider, paymentsRoutes } from '@attendance/contract';
import { AUTOPAY_MERCHANTS, PAYU_MERCHANTS } from '../../../dev/stand-ins/operatorKeys';
import type { OperatorStandIn, StandInOrder } from '../../../dev/stand-ins/OperatorStandIn';
import type { RouteCases, Scenario } from '../routeCase';

async function startPayment({ server, guardian }: Scenario, operator: PaymentProvider) {
  const { paymentId, redirectUrl } = await server.call(guardian, 'startPayment', {
    operator,
    returnTarget: 'web',
  });
  const standIn: OperatorStandIn<StandInOrder> = server.standIns[operator];
  return { paymentId, standIn, order: standIn.getOrder(redirectUrl!) };
}

async function buildNotification(scenario: Scenario, operator: PaymentProvider) {
  const { standIn, order } = await startPayment(scenario, operator);
  const { headers, body } = standIn.buildNotification(order);
  return { headers, upload: Buffer.from(body) };
}

async function buildReturnQuery<Query>(scenario: Scenario, operator: PaymentProvider) {
  const { standIn, order } = await startPayment(scenario, operator);
  return Object.fromEntries(new URL(standIn.buildReturnUrl(order)).searchParams) as Query;
}

export const paymentsCases: RouteCases<typeof paymentsRoutes> = {
  listAvailableOperators: { target: 'caller', buildArgs: () => ({}) },
  startPayment: {
    target: 'object',
    buildArgs: ({ charge }) => ({ operator: 'payu', chargeIds: [charge.id], returnTarget: 'web' }),
  },
  getOnlinePayment: {
    target: 'object',
    buildArgs: async (scenario) => ({ paymentId: (await startPayment(scenario, 'payu')).paymentId }),
  },
  getOperatorSettings: { target: 'caller', buildArgs: () => ({}) },
  savePayuKeys: { target: 'caller', buildArgs: () => ({ ...PAYU_MERCHANTS.sandbox, isSandbox: true }) },
  saveAutopayKeys: { target: 'caller', buildArgs: () => ({ ...AUTOPAY_MERCHANTS.sandbox, isSandbox: true }) },
  removeOperatorKeys: { target: 'caller', buildArgs: () => ({ operator: 'payu' }) },
  checkOperatorKeys: { target: 'caller', buildArgs: () => ({ operator: 'autopay' }) },
  receivePayuNotification: {
    target: 'caller',
    buildArgs: () => ({}),
    buildRequestOptions: (scenario) => buildNotification(scenario, 'payu'),
  },
  receiveAutopayNotification: {
    target: 'caller',
    buildArgs: () => ({}),
    buildRequestOptions: (scenario) => buildNotification(scenario, 'autopay'),
  },
  returnFromPayu: { target: 'caller', buildArgs: (scenario) => buildReturnQuery(scenario, 'payu') },
  returnFromAutopay: { target: 'caller', buildArgs: (scenario) => buildReturnQuery(scenario, 'autopay') },
};
