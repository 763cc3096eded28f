import { addMonths } from '@attendance/contract';
import type { Insertable } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createBillingScenario } from '../../../../test/support/billingScenario';
import { startTestServer } from '../../../../test/support/testServer';
import type { Groups } from '../../core/db/schema.generated';
import { cancelChargesAfterWithdrawal, previewWithdrawalCharges } from '../billing';
import { enrolChildren } from '../enrolment';

const server = await startTestServer();
const SPRING_DATES = ['2027-03-02', '2027-03-23', '2027-04-06'];

async function createGroupScenario(groupValues: Partial<Insertable<Groups>> = {}, classDates = SPRING_DATES) {
  server.clock.setWarsawTime('2027-03-01');
  const scenario = await createBillingScenario(server);
  const { school, admin, child } = scenario;
  const group = await school.addGroup(groupValues);
  for (const date of classDates) {
    await school.addClass(group.id, date);
  }
  return {
    ...scenario,
    group,
    billMonth: (month: string, groupId?: string) =>
      server.call(admin, 'runMonthlyBilling', { month, groupId }),
    enrolWithFirstCharge: () =>
      school.runInScope((scope) =>
        enrolChildren(scope, [{ childId: child.id, groupId: group.id, firstCharge: {} }]),
      ),
  };
}

async function createEnrolledScenario() {
  const scenario = await createGroupScenario();
  await scenario.school.enrolChild(scenario.child.id, scenario.group.id);
  return scenario;
}

test('the pages of a preview continue each other across groups', async () => {
  const { school, admin } = await createGroupScenario();
  const expectedRows = [];
  for (const [name, childCount] of Object.entries({ 'Jazz 2': 20, 'Jazz 10': 35, Łyżwy: 3 })) {
    const group = await school.addGroup({ name, capacity: 40 });
    await school.addClass(group.id, '2027-03-03');
    const children = await school.addEnrolledChildren(group.id, childCount);
    expectedRows.push(...children.map((child) => `${name}: ${child.name}`));
  }

  for (const offset of [0, 5, 20, 50, 58]) {
    const page = await server.call(admin, 'previewMonthlyBilling', { month: '2027-03', offset });

    expect(page.items.map(({ groupName, childName }) => `${groupName}: ${childName}`)).toEqual(
      expectedRows.slice(offset, offset + 50),
    );
    expect(page).toMatchObject({ chargeCount: 58, nextOffset: offset < 8 ? offset + 50 : null });
  }
});

test('a preview sorts the children of groups with one name together', async () => {
  const { school, admin, group } = await createGroupScenario();
  const namesake = await school.addGroup({ name: group.name });
  await school.addClass(namesake.id, '2027-03-03');
  await school.addEnrolledChildren(group.id, 3);
  await school.addEnrolledChildren(namesake.id, 3);

  const { items } = await server.call(admin, 'previewMonthlyBilling', { month: '2027-03', offset: 3 });

  expect(items.map(({ childName }) => childName)).toEqual(['Dziecko 02', 'Dziecko 03', 'Dziecko 03']);
});

describe('standing discounts', () => {
  async function createDiscountedFamily() {
    const scenario = await createEnrolledScenario();
    const { school, guardian } = scenario;
    for (const [name, monthlyPrice] of Object.entries({ Jan: 16_500, Lena: 14_985 })) {
      const group = await school.addGroup({ monthlyPrice });
      await school.addClass(group.id, '2027-03-03');
      await school.enrolChild((await school.addChild(guardian.guardianId, { name })).id, group.id, {
        discountPercent: 10,
      });
    }
    return scenario;
  }

  test('a run applies each discount and rounds half up', async () => {
    const { billMonth, listCharges } = await createDiscountedFamily();

    expect(await billMonth('2027-03')).toEqual({ chargeCount: 3, totalAmount: 48_337 });
    expect((await listCharges()).map(({ amount }) => amount)).toEqual([14_850, 13_487, 20_000]);
  });

  test('the preview shows the amounts that a run would issue', async () => {
    const { admin } = await createDiscountedFamily();

    expect(await server.call(admin, 'previewMonthlyBilling', { month: '2027-03' })).toMatchObject({
      chargeCount: 3,
      totalAmount: 48_337,
      dueDate: '2027-03-10',
      items: [{ amount: 14_850 }, { amount: 13_487 }, { amount: 20_000 }],
    });
  });

  test('a run for one group leaves the others unbilled', async () => {
    const { billMonth, group } = await createDiscountedFamily();

    expect(await billMonth('2027-03', group.id)).toEqual({ chargeCount: 1, totalAmount: 20_000 });
  });
});

test('billing does not repeat the first charge, and issues the next month', async () => {
  const { billMonth, enrolWithFirstCharge, listCharges } = await createGroupScenario({
    monthlyPrice: 18_999,
  });
  server.clock.setWarsawTime('2027-03-17');
  await enrolWithFirstCharge();

  await billMonth('2027-03');
  await billMonth('2027-03');
  server.clock.setWarsawTime('2027-04-01');
  await billMonth('2027-04');

  expect(await listCharges()).toMatchObject([
    { month: '2027-03', amount: 18_999, dueDate: '2027-03-24' },
    { month: '2027-04', amount: 18_999, dueDate: '2027-04-10' },
  ]);
});

test('a child enrolled in June for September is charged for September only', async () => {
  const { billMonth, enrolWithFirstCharge, listCharges } = await createGroupScenario(
    { monthlyPrice: 22_000, firstDate: '2027-09-07' },
    ['2027-09-07'],
  );
  server.clock.setWarsawTime('2027-06-15');
  await enrolWithFirstCharge();

  for (const month of ['2027-06', '2027-07', '2027-08', '2027-09']) {
    await billMonth(month);
  }

  expect(await listCharges()).toMatchObject([{ month: '2027-09', amount: 22_000, dueDate: '2027-09-10' }]);
});

test('two simultaneous runs charge each child once', async () => {
  const { school, admin, group, billMonth } = await createGroupScenario();
  await school.addEnrolledChildren(group.id, 10);

  const results = await Promise.all([billMonth('2027-03'), billMonth('2027-03')]);

  expect(results.map(({ chargeCount }) => chargeCount).sort()).toEqual([0, 10]);
  expect(await server.call(admin, 'getMonthTotals', { month: '2027-03' })).toMatchObject({
    chargedAmount: 200_000,
  });
});

test('a run does not revive a cancelled charge', async () => {
  const { billMonth, listCharges, cancelCharge } = await createEnrolledScenario();
  await billMonth('2027-03');
  await cancelCharge((await listCharges())[0]!.id);

  await billMonth('2027-03');

  expect(await listCharges()).toMatchObject([{ status: 'cancelled' }]);
});

test('a price change applies only to charges issued after it', async () => {
  const { group, billMonth, listCharges } = await createEnrolledScenario();
  await billMonth('2027-03');
  await server.db.updateTable('groups').set({ monthlyPrice: 25_000 }).where('id', '=', group.id).execute();

  await billMonth('2027-03');
  await billMonth('2027-04');

  expect(await listCharges()).toMatchObject([{ amount: 20_000 }, { amount: 25_000 }]);
});

test.each([
  ['a free group', { monthlyPrice: 0 }, {}],
  ['a full discount', {}, { discountPercent: 100 }],
  ['a discount above the price', {}, { discountAmount: 30_000 }],
  ["an enrolment that starts after the month's last class", {}, { firstDate: '2027-03-24' }],
  ["an enrolment that ended before the month's first class", {}, { lastDate: '2027-03-01' }],
])('a run skips %s', async (_, groupValues, enrolmentValues) => {
  const { school, child, group, billMonth } = await createGroupScenario(groupValues);
  await school.enrolChild(child.id, group.id, enrolmentValues);

  expect(await billMonth('2027-03')).toEqual({ chargeCount: 0, totalAmount: 0 });
});

test('a run skips a month whose classes are all cancelled', async () => {
  const { school, group, billMonth } = await createEnrolledScenario();
  await school.addClass(group.id, '2027-05-04', { status: 'cancelled' });

  expect(await billMonth('2027-05')).toMatchObject({ chargeCount: 0 });
});

test("a charge falls due on the school's due day", async () => {
  const { admin, billMonth, listCharges } = await createEnrolledScenario();
  await server.call(admin, 'updateBillingSettings', { dueDay: 25 });

  await billMonth('2027-03');

  expect(await listCharges()).toMatchObject([{ dueDate: '2027-03-25' }]);
});

test.each([-13, 13])('a month %i months away is refused', async (monthOffset) => {
  const { billMonth } = await createEnrolledScenario();

  await expect(billMonth(addMonths('2027-03', monthOffset))).rejects.toMatchObject({
    code: 'billing_month_out_of_range',
  });
});

describe('a withdrawal in March with April partly prepaid', () => {
  async function createPrepaidScenario() {
    const scenario = await createEnrolledScenario();
    await scenario.billMonth('2027-04');
    await scenario.recordPayment(5000);
    await scenario.billMonth('2027-03');
    return { ...scenario, withdrawal: { childId: scenario.child.id, groupId: scenario.group.id } };
  }

  test('the preview states what stays, what is cancelled and what is released', async () => {
    const { school, withdrawal } = await createPrepaidScenario();

    const preview = await school.runInScope((scope) => previewWithdrawalCharges(scope, withdrawal));

    expect(preview).toEqual({ remainingAmount: 20_000, cancelledAmount: 20_000, releasedAmount: 5000 });
  });

  test('April is cancelled and its prepayment moves to March', async () => {
    const { school, withdrawal, listCharges } = await createPrepaidScenario();

    await school.runInScope((scope) => cancelChargesAfterWithdrawal(scope, withdrawal));

    expect(await listCharges()).toMatchObject([
      { status: 'open', paidAmount: 5000 },
      { status: 'cancelled' },
    ]);
  });
});

describe('automatic billing', () => {
  async function createAutomaticScenario() {
    const scenario = await createEnrolledScenario();
    await server.call(scenario.admin, 'updateAutomaticBilling', { isEnabled: true });
    return scenario;
  }

  test.each([
    ['2027-03-31', '23:59', []],
    ['2027-04-01', '00:00', [{ month: '2027-04', dueDate: '2027-04-10' }]],
    ['2027-04-05', '08:00', [{ month: '2027-04', dueDate: '2027-04-12' }]],
  ])('simultaneous first sweeps on %s at %s issue %j', async (date, time, expectedCharges) => {
    const { listCharges } = await createAutomaticScenario();

    server.clock.setWarsawTime(date, time);
    await Promise.all([server.runSweeps(), server.runSweeps()]);

    expect(await listCharges()).toMatchObject(expectedCharges);
  });

  test('a run schedules the next for the following month', async () => {
    const { admin } = await createAutomaticScenario();

    server.clock.setWarsawTime('2027-04-01');
    await server.runSweeps();

    expect(await server.call(admin, 'getAutomaticBilling')).toEqual({ nextBillingDate: '2027-05-01' });
  });

  test('nothing is issued once it is turned off', async () => {
    const { admin, listCharges } = await createAutomaticScenario();
    await server.call(admin, 'updateAutomaticBilling', { isEnabled: false });

    server.clock.setWarsawTime('2027-04-01');
    await server.runSweeps();

    expect(await listCharges()).toEqual([]);
  });

  test('nothing is issued after the trial', async () => {
    const { school, listCharges } = await createAutomaticScenario();
    await server.db.updateTable('schools').set({ plan: 'trial' }).where('id', '=', school.id).execute();

    server.clock.setWarsawTime('2027-04-01');
    await server.runSweeps();

    expect(await listCharges()).toEqual([]);
  });
});
