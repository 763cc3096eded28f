import type { GroupInput } from '@attendance/contract';
import { expect, test } from 'vitest';
import { createEnrolmentScenario } from '../../../../test/support/enrolment';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

/** One child in a Tuesday group at 20000, billed for January to March. */
async function createBilledGroup() {
  const scenario = await createEnrolmentScenario(server);
  const { admin, group } = scenario;
  await scenario.addWeeklyClasses('2027-01-12', '2027-03-30');
  const { guardian } = await scenario.addEnrolledFamily();
  await scenario.billMonths('2027-01', '2027-02', '2027-03');
  return {
    ...scenario,
    guardian,
    updateGroup: (changes: Partial<GroupInput>) =>
      server.call(admin, 'updateGroup', { ...group, groupId: group.id, ...changes }),
    listChargedMonths: async () => (await scenario.listUncancelledCharges()).map(({ month }) => month),
  };
}

test('ending a group early cancels the charges of later months', async () => {
  const { updateGroup, listChargedMonths } = await createBilledGroup();

  await updateGroup({ lastDate: '2027-02-09' });

  expect(await listChargedMonths()).toEqual(['2027-01-01', '2027-02-01']);
});

test('postponing the start of a group cancels the charges of earlier months', async () => {
  const { admin, updateGroup, listChargedMonths } = await createBilledGroup();
  const renovation = { name: 'Remont', firstDate: '2027-01-07', lastDate: '2027-01-31', locationId: null };
  await server.call(admin, 'createDaysOff', { daysOff: [renovation] });

  await updateGroup({ firstDate: '2027-02-02' });

  expect(await listChargedMonths()).toEqual(['2027-02-01', '2027-03-01']);
});

test('the prepaid months of a group that ends early become credit', async () => {
  const { admin, guardian, updateGroup } = await createBilledGroup();
  await server.call(admin, 'recordPayment', {
    guardianId: guardian.guardianId,
    amount: 60_000,
    method: 'cash',
    date: '2027-01-07',
    chargeIds: [],
  });

  await updateGroup({ lastDate: '2027-01-31' });

  expect((await server.call(guardian, 'getOwnBilling')).balance.balance).toBe(40_000);
});

test.each([
  ['2027-02-01', ['2027-01-01']],
  ['2027-02-03', ['2027-01-01', '2027-02-01']],
])('on %s, a last date of 31 January keeps the months with a held class: %j', async (today, months) => {
  const { updateGroup, listChargedMonths } = await createBilledGroup();
  server.clock.setWarsawTime(today);

  await updateGroup({ lastDate: '2027-01-31' });

  expect(await listChargedMonths()).toEqual(months);
});

test('a group that is extended again can be billed for a cancelled month', async () => {
  const { school, group, updateGroup, billMonths, listChargedMonths } = await createBilledGroup();
  await updateGroup({ lastDate: '2027-01-31' });
  await updateGroup({ lastDate: '2027-02-28' });
  await school.addClass(group.id, '2027-02-10');

  await billMonths('2027-02');

  expect(await listChargedMonths()).toEqual(['2027-01-01', '2027-02-01']);
});
