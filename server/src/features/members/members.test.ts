import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test('members are listed by role, then in Polish alphabetical order', async () => {
  const school = await server.createSchool({ admin: { displayName: 'Zenon' } });
  await school.addGuardian({ displayName: 'Adam' });
  for (const displayName of ['Marta', 'Łucja', 'Lidia']) {
    await school.addTeacher({ displayName });
  }

  const { items } = await server.call(school.admin, 'listMembers');

  expect(items.map(({ name }) => name)).toEqual(['Zenon', 'Lidia', 'Łucja', 'Marta', 'Adam']);
});

test('search ignores case and accents', async () => {
  const school = await server.createSchool();
  await school.addTeacher({ displayName: 'Łucja Żółkiewska' });

  const { items } = await server.call(school.admin, 'listMembers', { search: 'ZOLK lucja' });

  expect(items).toMatchObject([{ name: 'Łucja Żółkiewska' }]);
});

test('a role filter returns its members with all their roles', async () => {
  const school = await server.createSchool();
  await school.addMembership(await school.addGuardian(), 'teacher');

  const { items } = await server.call(school.admin, 'listMembers', { role: 'guardian' });

  expect(items).toMatchObject([{ memberships: [{ role: 'teacher' }, { role: 'guardian' }] }]);
});

test('a removed teacher is not offered for groups', async () => {
  const school = await server.createSchool();
  const remainingTeacher = await school.addTeacher();

  await server.call(school.admin, 'removeMember', { userId: (await school.addTeacher()).userId });

  expect(await server.call(school.admin, 'listTeachers')).toMatchObject([
    { id: remainingTeacher.membershipId },
  ]);
});
