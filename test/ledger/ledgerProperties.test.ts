import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBillingScenario } from '../support/billingScenario';
import { startTestServer } from '../support/testServer';
import { LedgerModel, sumBy, type ModelCharge } from './LedgerModel';
import { ledgerOperations, type LedgerContext } from './ledgerOperations';

const server = await startTestServer();

const OPERATION_WEIGHTS: [keyof typeof ledgerOperations, number][] = [
  ['issueCharge', 5],
  ['recordPayment', 3],
  ['startOnlinePayment', 3],
  ['deliverNotifications', 3],
  ['recordRefund', 2],
  ['cancelCharge', 1],
  ['voidPayment', 2],
];

const stepArbitrary = fc.record({
  name: fc.oneof(...OPERATION_WEIGHTS.map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
  index: fc.nat(59),
  chargeIndex: fc.option(fc.nat(9), { freq: 2 }),
  amount: fc.oneof(fc.constantFrom(5000, 20_000), fc.integer({ min: 1, max: 30_000 })),
  dueDate: fc.constantFrom('2026-12-10', '2027-01-06', '2027-01-07', '2027-02-10'),
  statuses: fc.array(fc.constantFrom('pending', 'succeeded', 'failed'), { minLength: 1, maxLength: 3 }),
});

/** Two guardians who share one of two children, and an unrelated family. */
async function createContext(): Promise<LedgerContext> {
  const scenario = await createBillingScenario(server);
  const primaryId = scenario.guardian.guardianId;
  const coGuardianId = (await scenario.addCoGuardian()).guardianId;
  const unrelatedId = (await scenario.school.addGuardianRecord()).id;
  const children = [
    { id: scenario.child.id, guardianIds: [primaryId, coGuardianId] },
    { id: (await scenario.school.addChild(primaryId)).id, guardianIds: [primaryId] },
    { id: (await scenario.school.addChild(unrelatedId)).id, guardianIds: [unrelatedId] },
  ];
  return {
    scenario,
    model: new LedgerModel(),
    guardianIds: [primaryId, coGuardianId, unrelatedId],
    children,
  };
}

function sumOverdueAmounts({ scenario, model }: LedgerContext, charges: ModelCharge[]) {
  return model.sumUnpaidAmounts(charges.filter(({ dueDate }) => dueDate < scenario.school.today));
}

async function expectChargesToMatch({ scenario, model }: LedgerContext) {
  const query = server.db
    .selectFrom('charges')
    .select('paidAmount')
    .where('schoolId', '=', scenario.school.id);
  const expectedCharges = model.charges.map((charge) => ({
    paidAmount: charge.isCancelled ? 0 : charge.amount - model.getUnpaidAmount(charge),
  }));

  expect(await query.orderBy('entryNumber').execute()).toEqual(expectedCharges);
}

/** Returns the guardian's credit as the server reports it. */
async function expectGuardianToMatch(context: LedgerContext, guardianId: string) {
  const { scenario, model } = context;
  const { balance } = await server.call(scenario.admin, 'getGuardianBilling', { guardianId });
  const statement = await server.call(scenario.admin, 'listStatementEntries', { guardianId });
  const openCharges = model.listOpenCharges(guardianId);
  const dueAmount = model.sumUnpaidAmounts(openCharges);

  expect(balance).toMatchObject({
    balance: model.getCredit(guardianId) - dueAmount,
    dueAmount,
    overdueAmount: sumOverdueAmounts(context, openCharges),
  });
  expect(statement.items[0]?.balanceAfter ?? 0).toBe(balance.balance);
  return balance.balance + balance.dueAmount;
}

async function expectReportsToMatch(context: LedgerContext) {
  const { scenario, model, guardianIds } = context;
  const credits = await Promise.all(
    guardianIds.map((guardianId) => expectGuardianToMatch(context, guardianId)),
  );
  const arrears = await server.call(scenario.admin, 'listArrears');
  const revenue = await scenario.getRevenue('2027-01');
  const chargedAmount = sumBy(model.charges, ({ amount, isCancelled }) => (isCancelled ? 0 : amount));

  expect(arrears.totalAmount).toBe(sumOverdueAmounts(context, model.charges));
  expect(revenue).toBe(sumBy(model.payments, ({ amount, status }) => (status === 'succeeded' ? amount : 0)));
  expect(revenue, 'money received equals money allocated plus credit').toBe(
    chargedAmount - model.sumUnpaidAmounts(model.charges) + sumBy(credits, (credit) => credit),
  );
}

test('random ledger operations agree with a simple model to the grosz', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      const context = await createContext();
      for (const { name, ...values } of steps) {
        await ledgerOperations[name](context, values);
        await expectChargesToMatch(context);
      }
      await expectReportsToMatch(context);
    },
  );

  await fc.assert(property, { seed: 20_270_107, numRuns: 25 });
});
