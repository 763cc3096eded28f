import { LIMITS } from '@attendance/contract';
import { expect, test } from 'vitest';
import { createFamilyScenario } from '../../../../test/support/familyScenario';
import { startTestServer } from '../../../../test/support/testServer';
import { createGuardians } from './createRecords';

const server = await startTestServer();

test('a family is listed once, under its primary guardian', async () => {
  const { admin } = await createFamilyScenario(server);

  const { items } = await server.call(admin, 'listFamilies');

  expect(items).toMatchObject([{ name: 'Anna Żółkiewska', childNames: ['Lena Łęcka', 'Zosia Nowak'] }]);
});

test('families are listed in Polish alphabetical order', async () => {
  const school = await server.createSchool();
  for (const name of ['Żaneta', 'Łucja', 'Zofia', 'Maria', 'Lucyna']) {
    await school.addGuardianRecord({ name });
  }

  const { items } = await server.call(school.admin, 'listFamilies');

  expect(items.map(({ name }) => name)).toEqual(['Lucyna', 'Łucja', 'Maria', 'Zofia', 'Żaneta']);
});

test.each(['ZOLKIEWSKA anna', 'lecka', 'piotr', '+48 601-234-567', '502 345'])(
  'the search "%s" finds the family',
  async (search) => {
    const { school, admin, mother } = await createFamilyScenario(server);
    await school.addGuardianRecord();

    expect(await server.call(admin, 'listFamilies', { search })).toMatchObject({
      items: [{ id: mother.guardianId }],
    });
  },
);

test('a percent sign in a search is not a wildcard', async () => {
  const { admin } = await createFamilyScenario(server);

  expect(await server.call(admin, 'listFamilies', { search: '%' })).toMatchObject({ items: [] });
});

test('pages of namesakes cover every family once', async () => {
  const school = await server.createSchool();
  const namesakes = Array.from({ length: LIMITS.pageSize + 5 }, () => ({ name: 'Anna Nowak' }));
  const ids = await school.runInScope((scope) => createGuardians(scope, namesakes));

  const firstPage = await server.call(school.admin, 'listFamilies');
  const secondPage = await server.call(school.admin, 'listFamilies', { offset: firstPage.nextOffset! });

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(ids.sort());
});

test('the filter for families without a login omits those who use the app', async () => {
  const { school, admin } = await createFamilyScenario(server);
  const { id } = await school.addGuardianRecord();

  expect(await server.call(admin, 'listFamilies', { filter: 'withoutLogin' })).toMatchObject({
    items: [{ id }],
  });
});

test('a new primary guardian is listed first on the profile', async () => {
  const { admin, mother, father, zosia } = await createFamilyScenario(server);

  await server.call(admin, 'setPrimaryGuardian', { childId: zosia.id, guardianId: father.guardianId });

  expect(await server.call(admin, 'getChild', { childId: zosia.id })).toMatchObject({
    guardians: [{ id: father.guardianId }, { id: mother.guardianId }],
  });
});

test('an unlinked guardian cannot become the primary one', async () => {
  const { admin, father, lena } = await createFamilyScenario(server);

  await expect(
    server.call(admin, 'setPrimaryGuardian', { childId: lena.id, guardianId: father.guardianId }),
  ).rejects.toMatchObject({ status: 404 });
});

test("a guardian's contacts are stored in normalized form", async () => {
  const school = await server.createSchool();
  const { id: guardianId } = await school.addGuardianRecord();

  await server.call(school.admin, 'updateGuardian', {
    guardianId,
    name: 'Ewa Lis',
    email: ' Ewa@Example.COM',
    phone: '+48 601-234-567',
  });

  expect(await server.call(school.admin, 'getFamily', { guardianId })).toMatchObject({
    guardian: { email: 'ewa@example.com', phone: '601234567' },
  });
});

test('the office cannot change the e-mail address of a guardian with a login', async () => {
  const { admin, mother } = await createFamilyScenario(server);

  await expect(
    server.call(admin, 'updateGuardian', {
      guardianId: mother.guardianId,
      name: 'Anna',
      email: 'other@example.com',
    }),
  ).rejects.toMatchObject({ code: 'guardian_has_login' });
});

test('a corrected e-mail address resets the status from invited', async () => {
  const school = await server.createSchool();
  const { id: guardianId, name } = await school.addGuardianRecord({ email: 'typo@example.com' });
  await server.call(school.admin, 'inviteGuardians', { guardianIds: [guardianId] });

  await server.call(school.admin, 'updateGuardian', { guardianId, name, email: 'ewa@example.com' });

  expect(await server.call(school.admin, 'getFamily', { guardianId })).toMatchObject({
    guardian: { loginStatus: 'none' },
  });
});

test("a profile edit reaches the user's guardian record", async () => {
  const { admin, mother } = await createFamilyScenario(server);

  await server.call(mother, 'updateProfile', { displayName: 'Anna Lis', phone: '700800900' });

  expect(await server.call(admin, 'getFamily', { guardianId: mother.guardianId })).toMatchObject({
    guardian: { name: 'Anna Lis', phone: '700800900' },
  });
});

test('a phone number entered by the office survives a change of the profile name', async () => {
  const school = await server.createSchool();
  const guardian = await school.addGuardian();
  const { guardianId, name, email } = guardian;
  await server.call(school.admin, 'updateGuardian', { guardianId, name, email, phone: '601234567' });

  await server.call(guardian, 'updateProfile', { displayName: 'Anna Lis' });

  expect(await server.call(school.admin, 'getFamily', { guardianId })).toMatchObject({
    guardian: { name: 'Anna Lis', phone: '601234567' },
  });
});
