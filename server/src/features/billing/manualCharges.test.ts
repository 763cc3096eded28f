import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function createGroupScenario(childCount: number) {
  const school = await server.createSchool();
  const group = await school.addGroup();
  const children = await school.addEnrolledChildren(group.id, childCount);
  return {
    school,
    group,
    children,
    chargeGroup: (description = 'Strój') =>
      server.call(school.admin, 'createCharges', {
        target: 'group',
        groupId: group.id,
        description,
        amount: 8000,
        dueDate: '2027-01-20',
      }),
    listOpenCharges: async () =>
      (await server.call(school.admin, 'listCharges', { month: '2027-01', status: 'open' })).items,
  };
}

test("a group's charge goes to each active enrolment", async () => {
  const { school, group, children, chargeGroup } = await createGroupScenario(2);
  const withdrawnChild = await school.addChild(children[0]!.primaryGuardianId);
  await school.enrolChild(withdrawnChild.id, group.id, { lastDate: school.today, withdrawnAt: school.now });

  expect(await chargeGroup()).toEqual({ chargeCount: 2, totalAmount: 16_000 });
});

test('an empty group cannot be charged', async () => {
  const { chargeGroup } = await createGroupScenario(0);

  await expect(chargeGroup()).rejects.toMatchObject({ code: 'no_children_to_charge' });
});

test("cancelling for the whole group leaves the group's other charges", async () => {
  const { school, chargeGroup, listOpenCharges } = await createGroupScenario(2);
  await chargeGroup('Strój');
  const [costumeCharge] = await listOpenCharges();
  await chargeGroup('Wycieczka');

  await server.call(school.admin, 'cancelCharge', { chargeId: costumeCharge!.id, appliesToGroup: true });

  expect((await listOpenCharges()).map(({ description }) => description)).toEqual(['Wycieczka', 'Wycieczka']);
});

test('after the trial, charges cannot be issued', async () => {
  const { chargeGroup } = await createGroupScenario(1);

  server.clock.setWarsawTime('2027-03-01');

  await expect(chargeGroup()).rejects.toMatchObject({ code: 'trial_expired' });
});

test('after the trial, a payment can still be recorded', async () => {
  const { school, children, chargeGroup, listOpenCharges } = await createGroupScenario(1);
  await chargeGroup();
  server.clock.setWarsawTime('2027-03-01');

  await server.call(school.admin, 'recordPayment', {
    guardianId: children[0]!.primaryGuardianId,
    amount: 8000,
    method: 'cash',
    chargeIds: [],
    date: school.today,
  });

  expect(await listOpenCharges()).toEqual([]);
});

test('after the trial, an overpayment can still be refunded', async () => {
  const school = await server.createSchool();
  const guardian = await school.addGuardian();
  const entry = {
    guardianId: guardian.guardianId,
    amount: 5000,
    method: 'cash',
    date: '2027-03-01',
  } as const;
  server.clock.setWarsawTime('2027-03-01');
  await server.call(school.admin, 'recordPayment', { ...entry, chargeIds: [] });

  await server.call(school.admin, 'recordRefund', entry);

  expect(await server.call(guardian, 'getOwnBilling')).toMatchObject({ balance: { balance: 0 } });
});
