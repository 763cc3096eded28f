import { calculateRemainingShare } from '@attendance/contract';
import { expect, test } from 'vitest';
import { createEnrolmentScenario } from '../../../../../test/support/enrolment';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();

/** A request on 17 March for a group that meets on Tuesdays at 17:00 in March and April. */
async function createMarchRequest(monthlyPrice = 18_999) {
  server.clock.setWarsawTime('2027-03-17');
  const scenario = await createEnrolmentScenario(server, { monthlyPrice });
  await scenario.addWeeklyClasses('2027-03-02', '2027-04-27');
  return { ...scenario, ...(await scenario.applyAsVisitor()) };
}

test('the first charge is the monthly charge, which later billing does not repeat', async () => {
  const { admin, requestId, billMonths, listUncancelledCharges } = await createMarchRequest();

  await server.call(admin, 'approveRequest', { requestId });
  await billMonths('2027-03', '2027-03');
  server.clock.setWarsawTime('2027-04-01');
  await billMonths('2027-04');

  expect(await listUncancelledCharges()).toMatchObject([
    { month: '2027-03-01', amount: 18_999, dueDate: '2027-03-24' },
    { month: '2027-04-01', amount: 18_999, dueDate: '2027-04-10' },
  ]);
});

test('the share offered covers the classes left in the month', async () => {
  const { admin, group } = await createMarchRequest();

  const { months, monthlyPrice } = await server.call(admin, 'previewFirstCharge', { groupId: group.id });

  expect(months[0]).toMatchObject({ month: '2027-03', classCount: 5, remainingClassCount: 2 });
  expect(calculateRemainingShare(monthlyPrice, months[0]!)).toBe(7600);
});

test('the first charge of a group that starts later is for the month of its first class', async () => {
  server.clock.setWarsawTime('2027-06-15');
  const scenario = await createEnrolmentScenario(server, { firstDate: '2027-09-07', monthlyPrice: 22_000 });
  await scenario.addWeeklyClasses('2027-09-07', '2027-09-28');
  const { requestId } = await scenario.applyAsVisitor();

  await server.call(scenario.admin, 'approveRequest', { requestId });
  await scenario.billMonths('2027-06', '2027-07', '2027-08', '2027-09');

  expect(await scenario.listUncancelledCharges()).toMatchObject([
    { month: '2027-09-01', amount: 22_000, dueDate: '2027-09-10' },
  ]);
});

test("a child approved after the month's last class is not charged for that month", async () => {
  const { admin, requestId, billMonths, listUncancelledCharges } = await createMarchRequest();
  server.clock.setWarsawTime('2027-03-30', '19:00');

  await server.call(admin, 'approveRequest', { requestId });
  await billMonths('2027-03');

  expect(await listUncancelledCharges()).toMatchObject([{ month: '2027-04-01' }]);
});

test.each([7600, 0])('a first charge changed to %i survives the monthly run', async (amount) => {
  const { admin, requestId, billMonths, listUncancelledCharges } = await createMarchRequest();

  await server.call(admin, 'approveRequest', { requestId, amount });
  await billMonths('2027-03');

  expect(await listUncancelledCharges()).toMatchObject([{ month: '2027-03-01', amount }]);
});

test.each([{ month: '2027-04' }, { firstDate: '2027-03-31' }])(
  'an approval with %o charges nothing for March',
  async (terms) => {
    const { admin, requestId, billMonths, listUncancelledCharges } = await createMarchRequest();

    await server.call(admin, 'approveRequest', { requestId, ...terms });
    await billMonths('2027-03', '2027-04');

    expect(await listUncancelledCharges()).toMatchObject([{ month: '2027-04-01' }]);
  },
);

test.each([
  ['month', '2027-02'],
  ['month', '2027-07'],
  ['firstDate', '2027-03-16'],
])('an approval with the %s %s is refused', async (field, value) => {
  const { admin, requestId } = await createMarchRequest();

  await expect(server.call(admin, 'approveRequest', { requestId, [field]: value })).rejects.toMatchObject({
    code: 'validation_failed',
    field,
  });
});

test('a free group issues no first charge', async () => {
  const { admin, requestId, countRows } = await createMarchRequest(0);

  await server.call(admin, 'approveRequest', { requestId });

  expect([await countRows('enrolments'), await countRows('charges')]).toEqual([1, 0]);
});

test.each([
  [{ discountPercent: 10 }, 13_487],
  [{ discountAmount: 2000 }, 12_985],
])('the standing discount %o applies only to charges issued later', async (discount, amount) => {
  const { admin, addEnrolledFamily, billMonths, listUncancelledCharges } = await createMarchRequest(14_985);
  const { enrolmentId } = await addEnrolledFamily();
  await billMonths('2027-03');

  await server.call(admin, 'setEnrolmentDiscount', { enrolmentId, ...discount });
  await billMonths('2027-04');

  expect(await listUncancelledCharges()).toMatchObject([{ amount: 14_985 }, { amount }]);
});

test('a discount cannot be both a percentage and an amount', async () => {
  const { admin, addEnrolledFamily } = await createEnrolmentScenario(server);
  const { enrolmentId } = await addEnrolledFamily();

  await expect(
    server.call(admin, 'setEnrolmentDiscount', { enrolmentId, discountPercent: 10, discountAmount: 500 }),
  ).rejects.toMatchObject({ code: 'validation_failed' });
});
