import type { PaymentProvider } from '@attendance/contract';
import {
  AUTOPAY_MERCHANTS,
  PAYU_MERCHANTS,
  type OperatorEnvironment,
} from '../../dev/stand-ins/operatorKeys';
import type { OperatorStandIn, StandInOrder } from '../../dev/stand-ins/OperatorStandIn';
import type { PaymentOutcome } from '../../dev/stand-ins/payPage';
import { getGuardianBalance } from '../../server/src/features/billing';
import type { TestServer } from './testServer';

interface MerchantOverrides {
  merchantId: string;
  secret: string;
}

/** A new school whose guardian owes 200 PLN, with helpers to pay through the stand-in of `operator`. */
export async function createPaymentScenario(server: TestServer, operator: PaymentProvider) {
  const school = await server.createSchool();
  const guardian = await school.addGuardian();
  const child = await school.addChild(guardian.guardianId);
  const charge = await school.addCharge(child.id);
  const standIn: OperatorStandIn<StandInOrder> = server.standIns[operator];

  async function startPayment(chargeIds?: string[]) {
    const started = await server.call(guardian, 'startPayment', { operator, chargeIds, returnTarget: 'web' });
    return { paymentId: started.paymentId, order: standIn.getOrder(started.redirectUrl!) };
  }

  /** Holds the keys of both operators, so that it fits either stand-in and either route. */
  function buildMerchant(environment: OperatorEnvironment, overrides: Partial<MerchantOverrides> = {}) {
    const { merchantId, secret } = overrides;
    return {
      ...PAYU_MERCHANTS[environment],
      ...AUTOPAY_MERCHANTS[environment],
      ...(merchantId && { posId: merchantId, clientId: merchantId, serviceId: merchantId }),
      ...(secret && { secondKey: secret, clientSecret: secret, sharedKey: secret }),
    };
  }

  return {
    school,
    guardian,
    child,
    charge,
    standIn,
    startPayment,
    buildMerchant,
    async payWithOutcome(outcome: PaymentOutcome, chargeIds?: string[]) {
      const started = await startPayment(chargeIds);
      await standIn.submitOutcome(started.order, outcome, server.clock.now());
      return started;
    },
    /** Sends a correctly signed notification of `order` as it would be with `overrides`. */
    sendNotification: (order: StandInOrder, overrides: object = {}) =>
      standIn.sendNotification(standIn.buildNotification({ ...order, ...overrides })),
    saveKeys: (environment: OperatorEnvironment, overrides?: Partial<MerchantOverrides>) =>
      server.call(school.admin, operator === 'payu' ? 'savePayuKeys' : 'saveAutopayKeys', {
        ...buildMerchant(environment, overrides),
        isSandbox: environment === 'sandbox',
      }),
    readBalance: async () =>
      (await school.runInScope((scope) => getGuardianBalance(scope, guardian.guardianId))).balance,
    listPayments: () =>
      school.runInScope(({ db }) => db.selectFrom('payments').selectAll().orderBy('entryNumber').execute()),
    listCharges: () =>
      school.runInScope(({ db }) => db.selectFrom('charges').selectAll().orderBy('entryNumber').execute()),
  };
}
