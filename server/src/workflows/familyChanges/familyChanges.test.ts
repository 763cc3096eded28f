import { expect, test } from 'vitest';
import { createFamilyScenario } from '../../../../test/support/familyScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

function buildLinkArgs(childId: string, guardianId: string) {
  return {
    childId,
    guardian: { id: guardianId, name: null, email: null, phone: null },
    sendsInvitation: false,
  };
}

test("a newly linked guardian's credit covers the child's open charge at once", async () => {
  const { school, admin, mother, father, lena, recordCashPayment } = await createFamilyScenario(server);
  await school.addCharge(lena.id, { amount: 20_000 });
  await recordCashPayment(father.guardianId, 5000);

  await server.call(admin, 'linkGuardian', buildLinkArgs(lena.id, father.guardianId));

  expect(await server.call(mother, 'getHome')).toMatchObject({ balance: { dueAmount: 15_000 } });
});

test('linking a guardian twice at once is audited once', async () => {
  const { admin, father, lena } = await createFamilyScenario(server);
  const args = buildLinkArgs(lena.id, father.guardianId);

  await Promise.all([server.call(admin, 'linkGuardian', args), server.call(admin, 'linkGuardian', args)]);

  const events = await server.db
    .selectFrom('auditEvents')
    .select('action')
    .where('childId', '=', lena.id)
    .execute();
  expect(events).toEqual([{ action: 'guardian_linked' }]);
});

test('an unlinked guardian no longer sees the child or the charges', async () => {
  const { school, admin, father, zosia } = await createFamilyScenario(server);
  await school.addCharge(zosia.id);

  await server.call(admin, 'unlinkGuardian', { childId: zosia.id, guardianId: father.guardianId });

  expect(await server.call(father, 'getHome')).toMatchObject({ children: [], balance: { dueAmount: 0 } });
});

test('a guardian can be unlinked after the trial', async () => {
  const { admin, father, zosia } = await createFamilyScenario(server);
  server.clock.setWarsawTime('2027-03-01');

  await server.call(admin, 'unlinkGuardian', { childId: zosia.id, guardianId: father.guardianId });

  expect(await server.call(father, 'listOwnChildren')).toEqual([]);
});

test('the primary guardian cannot be unlinked', async () => {
  const { admin, mother, zosia } = await createFamilyScenario(server);

  await expect(
    server.call(admin, 'unlinkGuardian', { childId: zosia.id, guardianId: mother.guardianId }),
  ).rejects.toMatchObject({ code: 'guardian_is_primary' });
});

test('of unlinking a guardian and making them primary at once, exactly one succeeds', async () => {
  const { admin, father, zosia } = await createFamilyScenario(server);
  const link = { childId: zosia.id, guardianId: father.guardianId };

  const results = await Promise.allSettled([
    server.call(admin, 'unlinkGuardian', link),
    server.call(admin, 'setPrimaryGuardian', link),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a merge leaves one record with all the children and payments', async () => {
  const { school, admin, father, zosia, recordCashPayment } = await createFamilyScenario(server);
  const duplicate = await school.addGuardianRecord({ name: 'Piotr Nowak' });
  await school.addChild(duplicate.id, { name: 'Jan Nowak' });
  await school.insertRow('childGuardians', { childId: zosia.id, guardianId: duplicate.id });
  await recordCashPayment(duplicate.id, 5000);

  await server.call(admin, 'mergeGuardian', {
    guardianId: duplicate.id,
    targetGuardianId: father.guardianId,
  });

  expect(await server.call(admin, 'searchGuardians', { search: 'Piotr' })).toMatchObject({
    items: [{ id: father.guardianId, childNames: ['Jan Nowak', 'Zosia Nowak'] }],
  });
  expect(await server.call(father, 'getHome')).toMatchObject({ balance: { balance: 5000 } });
});

test('after two successive merges both duplicates refer to the remaining record', async () => {
  const { school, admin, father } = await createFamilyScenario(server);
  const first = await school.addGuardianRecord();
  const second = await school.addGuardianRecord();
  await server.call(admin, 'mergeGuardian', { guardianId: first.id, targetGuardianId: second.id });

  await server.call(admin, 'mergeGuardian', { guardianId: second.id, targetGuardianId: father.guardianId });

  const duplicates = await server.db
    .selectFrom('guardians')
    .select('id')
    .where('mergedIntoId', '=', father.guardianId)
    .execute();
  expect(duplicates).toHaveLength(2);
});

test('of two opposite merges at once, one record survives', async () => {
  const school = await server.createSchool();
  const first = await school.addGuardianRecord();
  const second = await school.addGuardianRecord();

  await Promise.allSettled([
    server.call(school.admin, 'mergeGuardian', { guardianId: first.id, targetGuardianId: second.id }),
    server.call(school.admin, 'mergeGuardian', { guardianId: second.id, targetGuardianId: first.id }),
  ]);

  expect((await server.call(school.admin, 'listFamilies')).items).toHaveLength(1);
});

test('a guardian with a login cannot be merged into another', async () => {
  const { admin, mother, father } = await createFamilyScenario(server);

  await expect(
    server.call(admin, 'mergeGuardian', {
      guardianId: father.guardianId,
      targetGuardianId: mother.guardianId,
    }),
  ).rejects.toMatchObject({ code: 'guardian_has_login' });
});

test('archiving a family ends the access of both its guardians', async () => {
  const { admin, mother, father } = await createFamilyScenario(server);

  await server.call(admin, 'archiveFamily', { guardianId: mother.guardianId });

  await expect(server.call(mother, 'getHome')).rejects.toMatchObject({ code: 'membership_ended' });
  await expect(server.call(father, 'getHome')).rejects.toMatchObject({ code: 'membership_ended' });
});

test('archiving a family keeps a second guardian who has another child', async () => {
  const { school, admin, mother, father } = await createFamilyScenario(server);
  await school.addChild(father.guardianId, { name: 'Jan Nowak' });

  await server.call(admin, 'archiveFamily', { guardianId: mother.guardianId });

  expect(await server.call(father, 'listOwnChildren')).toMatchObject([{ name: 'Jan Nowak' }]);
});

test('a family with an unpaid charge cannot be archived', async () => {
  const { school, admin, mother, lena } = await createFamilyScenario(server);
  await school.addCharge(lena.id);

  await expect(server.call(admin, 'archiveFamily', { guardianId: mother.guardianId })).rejects.toMatchObject({
    code: 'family_has_balance',
  });
});

test('a family whose second guardian has credit cannot be archived', async () => {
  const { admin, mother, father, recordCashPayment } = await createFamilyScenario(server);
  await recordCashPayment(father.guardianId, 5000);

  await expect(server.call(admin, 'archiveFamily', { guardianId: mother.guardianId })).rejects.toMatchObject({
    code: 'family_has_balance',
  });
});

test("a guardian who is linked to another family's child cannot be archived", async () => {
  const { admin, father } = await createFamilyScenario(server);

  await expect(server.call(admin, 'archiveFamily', { guardianId: father.guardianId })).rejects.toMatchObject({
    code: 'guardian_has_linked_children',
  });
});

test('restoring a family leaves a child who was archived earlier in the archive', async () => {
  const { admin, mother, lena } = await createFamilyScenario(server);
  await server.call(admin, 'archiveChild', { childId: lena.id });
  server.clock.setWarsawTime('2027-01-08');
  await server.call(admin, 'archiveFamily', { guardianId: mother.guardianId });

  await server.call(admin, 'restoreFamily', { guardianId: mother.guardianId });

  expect((await server.call(admin, 'searchGuardians')).items).toMatchObject([
    { name: 'Anna Żółkiewska', childNames: ['Zosia Nowak'] },
    { name: 'Piotr Nowak', childNames: ['Zosia Nowak'] },
  ]);
});
