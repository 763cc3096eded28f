import { expect, test } from 'vitest';
import { createFamilyScenario } from '../../../../test/support/familyScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test.each([
  ['2027-01-07T09:00:00Z', 30],
  ['2027-02-05T22:59:59Z', 1],
  ['2027-02-05T23:00:00Z', 0],
])('at %s a school created on 7 January has %i trial days left', async (instant, trialDaysLeft) => {
  const { admin } = await server.createSchool();
  server.clock.setInstant(instant);

  expect(await server.call(admin, 'getDashboard')).toMatchObject({ trialDaysLeft });
});

test("revenue is split into months at midnight in the school's time zone", async () => {
  const { admin, mother, recordCashPayment } = await createFamilyScenario(server);
  for (const [instant, amount] of [
    ['2027-02-28T22:59:59Z', 10_000],
    ['2027-02-28T23:00:00Z', 20_000],
    ['2027-03-31T21:59:59Z', 15_000],
    ['2027-03-31T22:00:00Z', 18_000],
  ] as const) {
    server.clock.setInstant(instant);
    await recordCashPayment(mother.guardianId, amount);
  }

  const { monthRevenue, monthlyRevenue } = await server.call(admin, 'getDashboard');

  expect(monthRevenue).toBe(18_000);
  expect(monthlyRevenue.slice(-3)).toEqual([
    { month: '2027-02', amount: 10_000 },
    { month: '2027-03', amount: 35_000 },
    { month: '2027-04', amount: 18_000 },
  ]);
});

test("arrears count a shared child's overdue charge once", async () => {
  const { school, admin, zosia } = await createFamilyScenario(server);
  await school.addCharge(zosia.id, { amount: 20_000, dueDate: '2027-01-06' });
  await school.addCharge(zosia.id, { amount: 5000, dueDate: '2027-01-07' });

  expect(await server.call(admin, 'getDashboard')).toMatchObject({ arrearsAmount: 20_000 });
});

test('the next five classes omit past and cancelled ones', async () => {
  const school = await server.createSchool();
  const { id: groupId } = await school.addGroup();
  await school.addClass(groupId, '2027-01-07', { startTime: '08:00', endTime: '09:00' });
  await school.addClass(groupId, '2027-01-08', { status: 'cancelled' });
  const dates = ['2027-01-07', '2027-01-09', '2027-01-10', '2027-01-11', '2027-01-12', '2027-01-13'];
  for (const date of dates.toReversed()) {
    await school.addClass(groupId, date);
  }

  const { nextClasses } = await server.call(school.admin, 'getDashboard');

  expect(nextClasses.map(({ date }) => date)).toEqual(dates.slice(0, 5));
});

test('pending requests and offers are counted separately', async () => {
  const school = await server.createSchool();
  const request = { groupId: (await school.addGroup()).id, childName: 'Ola', createdAt: school.now };
  for (const status of ['pending', 'pending', 'waitlist', 'rejected'] as const) {
    await school.insertRow('enrolmentRequests', { ...request, status });
  }
  await school.insertRow('enrolmentRequests', { ...request, status: 'waitlist', offeredAt: school.now });

  expect(await server.call(school.admin, 'getDashboard')).toMatchObject({
    pendingRequestCount: 2,
    offerCount: 1,
  });
});

test('running groups are listed from the fullest', async () => {
  const school = await server.createSchool();
  await school.addEnrolledChildren((await school.addGroup({ name: 'Balet', capacity: 10 })).id, 2);
  await school.addEnrolledChildren((await school.addGroup({ name: 'Solo', capacity: 1 })).id, 1);
  await school.addGroup({ name: 'Jazz', lastDate: '2027-01-06' });
  await school.addGroup({ name: 'Step', isActive: false });

  expect(await server.call(school.admin, 'getDashboard')).toMatchObject({
    fullestGroups: [{ name: 'Solo' }, { name: 'Balet' }],
  });
});
