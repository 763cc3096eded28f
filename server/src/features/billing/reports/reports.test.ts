import { LIMITS } from '@attendance/contract';
import { describe, expect, test } from 'vitest';
import { createBillingScenario } from '../../../../../test/support/billingScenario';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();

test.each([
  ['2027-02-10T22:59:59Z', 0],
  ['2027-02-10T23:00:00Z', 8000],
])('at %s, a remainder due on 10 February gives arrears of %i', async (instant, expectedAmount) => {
  const scenario = await createBillingScenario(server);
  await scenario.issueCharge(20_000, '2027-02-10');
  await scenario.recordPayment(12_000);

  server.clock.setInstant(instant);

  expect(await server.call(scenario.admin, 'listArrears')).toMatchObject({ totalAmount: expectedAmount });
  expect(await scenario.getBalance()).toMatchObject({ overdueAmount: expectedAmount });
});

test("revenue is split into months by the school's time zone", async () => {
  const scenario = await createBillingScenario(server);
  const amountsByInstant = {
    '2027-02-28T22:59:59Z': 10_000,
    '2027-02-28T23:00:00Z': 20_000,
    '2027-03-31T21:59:59Z': 15_000,
    '2027-03-31T22:00:00Z': 18_000,
  };
  for (const [instant, amount] of Object.entries(amountsByInstant)) {
    server.clock.setInstant(instant);
    await scenario.recordPayment(amount);
  }

  const revenues = await Promise.all(['2027-02', '2027-03', '2027-04'].map(scenario.getRevenue));

  expect(revenues).toEqual([10_000, 35_000, 18_000]);
});

test('arrears are sorted by amount, with totals over all pages', async () => {
  const school = await server.createSchool();
  const children = await school.addEnrolledChildren((await school.addGroup()).id, LIMITS.pageSize + 1);
  for (const [index, child] of children.entries()) {
    await school.addCharge(child.id, { amount: 100 * (index + 1), dueDate: '2027-01-04' });
  }

  const page = await server.call(school.admin, 'listArrears');

  expect(page).toMatchObject({ familyCount: 51, totalAmount: 132_600, nextOffset: 50 });
  expect(page.items.slice(0, 2)).toMatchObject([
    { guardianName: 'Opiekun 51', childNames: ['Dziecko 51'], amount: 5100, daysLate: 3 },
    { amount: 5000 },
  ]);
});

test("arrears are found by a child's name without accents", async () => {
  const { school, admin, issueCharge } = await createBillingScenario(server);
  const otherGuardian = await school.addGuardianRecord();
  await issueCharge(100, '2027-01-01');
  await issueCharge(200, '2027-01-01', (await school.addChild(otherGuardian.id, { name: 'Łucja Żak' })).id);

  const { items } = await server.call(admin, 'listArrears', { search: 'lucja' });

  expect(items).toMatchObject([{ guardianId: otherGuardian.id }]);
});

test('a failed payment stops being offered for retry once its charge is paid', async () => {
  const scenario = await createBillingScenario(server);
  const listUnsettledPayments = async () =>
    (await server.call(scenario.guardian, 'getOwnBilling')).unsettledPayments;
  await scenario.issueCharge(20_000);
  await scenario.settlePayment(await scenario.startOnlinePayment(), 'failed');
  expect(await listUnsettledPayments()).toMatchObject([{ status: 'failed' }]);

  await scenario.recordPayment(20_000, { guardianId: (await scenario.addCoGuardian()).guardianId });

  expect(await listUnsettledPayments()).toEqual([]);
});

test("a guardian does not see the office's note on a payment", async () => {
  const scenario = await createBillingScenario(server);
  await scenario.recordPayment(20_000, { note: 'Zawsze po terminie' });

  const { items } = await server.call(scenario.guardian, 'listOwnPayments');

  expect(items).toHaveLength(1);
  expect(JSON.stringify(items)).not.toContain('Zawsze');
});

test('the details of a charge and of its payment name each other', async () => {
  const { admin, issueCharge, recordPayment } = await createBillingScenario(server);
  const chargeId = await issueCharge(20_000);
  const paymentId = await recordPayment(25_000);

  expect(await server.call(admin, 'getChargeDetails', { chargeId })).toMatchObject({
    allocations: [{ payment: { id: paymentId }, amount: 20_000 }],
  });
  expect(await server.call(admin, 'getPaymentDetails', { paymentId })).toMatchObject({
    allocations: [{ charge: { id: chargeId }, amount: 20_000 }],
  });
});

describe('two guardians who share two of three children', () => {
  async function createSharedFamily() {
    const scenario = await createBillingScenario(server);
    const { school, guardian, child: zosia, issueCharge, recordPayment, getBalance } = scenario;
    const jan = await school.addChild(guardian.guardianId, { name: 'Jan Nowak' });
    const lena = await school.addChild(guardian.guardianId, { name: 'Lena Nowak' });
    const coGuardian = await scenario.addCoGuardian([zosia.id, jan.id]);
    await issueCharge(14_850, '2027-03-10', jan.id);
    await issueCharge(13_487, '2027-03-10', lena.id);
    const chargeId = await issueCharge(20_000, '2027-03-10', zosia.id);
    return {
      ...scenario,
      coGuardian,
      payAsCoGuardian: () =>
        recordPayment(20_000, { guardianId: coGuardian.guardianId, chargeIds: [chargeId] }),
      getBalances: async () => [(await getBalance(guardian)).balance, (await getBalance(coGuardian)).balance],
    };
  }

  test("both balances rise when one pays a shared child's charge", async () => {
    const { payAsCoGuardian, getBalances } = await createSharedFamily();
    expect(await getBalances()).toEqual([-48_337, -34_850]);

    await payAsCoGuardian();

    expect(await getBalances()).toEqual([-28_337, -14_850]);
  });

  test("the school's arrears count each charge once", async () => {
    const { admin, guardian, payAsCoGuardian } = await createSharedFamily();
    await payAsCoGuardian();

    server.clock.setWarsawTime('2027-03-11');

    expect(await server.call(admin, 'listArrears')).toMatchObject({
      totalAmount: 28_337,
      items: [{ guardianId: guardian.guardianId }],
    });
  });

  test('the second guardian never sees the third child', async () => {
    const { coGuardian, listCharges } = await createSharedFamily();

    const { openCharges } = await server.call(coGuardian, 'getOwnBilling');
    const childNames = [...openCharges, ...(await listCharges(coGuardian))].map(({ childName }) => childName);

    expect(new Set(childNames)).toEqual(new Set(['Jan Nowak', 'Zosia Nowak']));
  });

  test("neither sees the other's payments", async () => {
    const { guardian, payAsCoGuardian } = await createSharedFamily();

    await payAsCoGuardian();

    expect((await server.call(guardian, 'listOwnPayments')).items).toEqual([]);
  });

  test('a statement includes what the other guardian paid', async () => {
    const { admin, guardian, payAsCoGuardian } = await createSharedFamily();
    await payAsCoGuardian();

    const { items } = await server.call(admin, 'listStatementEntries', { guardianId: guardian.guardianId });

    expect(items[0]).toMatchObject({ payment: { guardianName: 'Piotr Nowak' }, change: 20_000 });
    expect(items.map(({ balanceAfter }) => balanceAfter)).toEqual([-28_337, -48_337, -28_337, -14_850]);
  });

  test('the statement of a guardian unlinked from a child they paid for still ends at their balance', async () => {
    const { admin, child, coGuardian, payAsCoGuardian } = await createSharedFamily();
    const { guardianId } = coGuardian;
    await payAsCoGuardian();
    await server.db
      .deleteFrom('childGuardians')
      .where('childId', '=', child.id)
      .where('guardianId', '=', guardianId)
      .execute();

    const { items } = await server.call(admin, 'listStatementEntries', { guardianId });

    expect(items[0]).toMatchObject({ balanceAfter: -14_850 });
  });
});
