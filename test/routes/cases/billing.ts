import { getMonth, type billingRoutes } from '@attendance/contract';
import type { RouteCases, Scenario } from '../routeCase';

function buildMonthArgs({ school }: Scenario) {
  return { month: getMonth(school.today) };
}

async function addFlaggedPayment({ school, guardian }: Scenario) {
  const payment = await school.insertRow('payments', {
    guardianId: guardian.guardianId,
    amount: 25_000,
    method: 'cash',
    status: 'succeeded',
    flag: 'duplicate',
    createdAt: school.now,
    paidAt: school.now,
  });
  return { paymentId: payment.id };
}

async function buildPaymentListArgs(scenario: Scenario) {
  await addFlaggedPayment(scenario);
  return { ...buildMonthArgs(scenario), offset: 0 };
}

function buildGuardianArgs({ guardian }: Scenario) {
  return { guardianId: guardian.guardianId };
}

function buildCashArgs({ school, guardian }: Scenario) {
  return { guardianId: guardian.guardianId, amount: 5000, method: 'cash', date: school.today } as const;
}

export const billingCases: RouteCases<typeof billingRoutes> = {
  getOwnBilling: { target: 'caller', buildArgs: () => ({}) },
  listOwnCharges: { target: 'caller', buildArgs: () => ({}) },
  listOwnPayments: { target: 'caller', buildArgs: buildPaymentListArgs },
  getGuardianBilling: { target: 'object', buildArgs: buildGuardianArgs },
  listStatementEntries: { target: 'object', buildArgs: buildGuardianArgs },
  recordPayment: {
    target: 'object',
    buildArgs: (scenario) => ({ ...buildCashArgs(scenario), chargeIds: [scenario.charge.id] }),
  },
  recordRefund: {
    target: 'object',
    buildArgs: async (scenario) => {
      await addFlaggedPayment(scenario);
      return buildCashArgs(scenario);
    },
  },
  listArrears: { target: 'caller', buildArgs: () => ({}) },
  sendPaymentReminders: { target: 'object', buildArgs: buildGuardianArgs },
  getBillingAlerts: { target: 'caller', buildArgs: () => ({}) },
  getMonthTotals: { target: 'caller', buildArgs: buildMonthArgs },
  listCharges: { target: 'caller', buildArgs: buildMonthArgs },
  createCharges: {
    target: 'object',
    buildArgs: ({ school, child }) => ({
      target: 'child',
      childId: child.id,
      description: 'Obóz',
      amount: 5000,
      dueDate: school.today,
    }),
  },
  getChargeDetails: { target: 'object', buildArgs: ({ charge }) => ({ chargeId: charge.id }) },
  cancelCharge: {
    target: 'object',
    buildArgs: ({ charge }) => ({ chargeId: charge.id, appliesToGroup: false }),
  },
  listPayments: { target: 'caller', buildArgs: buildPaymentListArgs },
  listFlaggedPayments: { target: 'caller', buildArgs: buildPaymentListArgs },
  getPaymentDetails: { target: 'object', buildArgs: addFlaggedPayment },
  voidPayment: {
    target: 'object',
    buildArgs: async (scenario) => ({ ...(await addFlaggedPayment(scenario)), reason: 'Pomyłka' }),
  },
  resolvePaymentFlag: { target: 'object', buildArgs: addFlaggedPayment },
  getBillingSettings: { target: 'caller', buildArgs: () => ({}) },
  updateBillingSettings: { target: 'caller', buildArgs: () => ({ dueDay: 15 }) },
};
