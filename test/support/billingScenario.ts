import type { ApiArgs } from '@attendance/contract';
import type { FixtureGuardian } from '../../dev/fixtures/SchoolFixture';
import { createPendingPayment, quoteOpenCharges, settlePayment } from '../../server/src/features/billing';
import type { TestServer } from './testServer';

export const ACCOUNT_NUMBER = '94000000001234567890123456';

/** An activated school with one guardian and child, and helpers that act on its ledger. */
export async function createBillingScenario(server: TestServer) {
  const school = await server.createSchool({ school: { plan: 'active' } });
  const { admin } = school;
  const guardian = await school.addGuardian();
  const { guardianId } = guardian;
  const child = await school.addChild(guardianId);

  return {
    school,
    admin,
    guardian,
    child,
    /** Adds a second guardian, linked to `childIds`. */
    async addCoGuardian(childIds = [child.id]) {
      const coGuardian = await school.addGuardian({ displayName: 'Piotr Nowak' });
      for (const childId of childIds) {
        await school.insertRow('childGuardians', { childId, guardianId: coGuardian.guardianId });
      }
      return coGuardian;
    },
    /** Returns the id of the new charge. */
    async issueCharge(amount: number, dueDate = '2027-02-10', childId = child.id) {
      await server.call(admin, 'createCharges', {
        target: 'child',
        childId,
        description: 'Czesne',
        amount,
        dueDate,
      });
      const query = server.db.selectFrom('charges').select('id').where('childId', '=', childId);
      return (await query.orderBy('entryNumber', 'desc').executeTakeFirstOrThrow()).id;
    },
    cancelCharge: (chargeId: string) =>
      server.call(admin, 'cancelCharge', { chargeId, appliesToGroup: false }),
    async recordPayment(amount: number, args: Partial<ApiArgs<'recordPayment'>> = {}) {
      return (
        await server.call(admin, 'recordPayment', {
          guardianId,
          amount,
          method: 'cash',
          date: school.today,
          chargeIds: [],
          ...args,
        })
      ).id;
    },
    async recordRefund(amount: number, payerId = guardianId) {
      return (
        await server.call(admin, 'recordRefund', {
          guardianId: payerId,
          amount,
          method: 'transfer',
          date: school.today,
        })
      ).id;
    },
    voidPayment: (paymentId: string) => server.call(admin, 'voidPayment', { paymentId, reason: 'Pomyłka' }),
    startOnlinePayment: (chargeIds: string[] | null = null, payerId = guardianId) =>
      school.runInScope(async (scope) => {
        const quote = await quoteOpenCharges(scope, { guardianId: payerId, chargeIds });
        return (
          await createPendingPayment(scope, {
            ...quote,
            guardianId: payerId,
            provider: 'payu',
            isSandbox: false,
          })
        ).id;
      }),
    settlePayment: (paymentId: string, status: 'pending' | 'succeeded' | 'failed') =>
      school.runInScope((scope) => settlePayment(scope, { paymentId, status })),
    getBalance: async (caller: FixtureGuardian = guardian) =>
      (await server.call(caller, 'getOwnBilling')).balance,
    getRevenue: async (month: string) => (await server.call(admin, 'getMonthTotals', { month })).revenue,
    /** Returns the guardian's charges, oldest due first. */
    async listCharges(caller: FixtureGuardian = guardian) {
      const { items } = await server.call(caller, 'listOwnCharges');
      return items.toSorted((first, second) => first.dueDate.localeCompare(second.dueDate));
    },
  };
}

export type BillingScenario = Awaited<ReturnType<typeof createBillingScenario>>;
