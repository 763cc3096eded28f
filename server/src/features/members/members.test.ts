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

test('a member with two roles is listed once, under the higher one', async () => {
  const school = await server.createSchool({ admin: { displayName: 'Zenon' } });
  await school.addGuardian({ displayName: 'Adam' });
  await school.addMembership(await school.addGuardian({ displayName: 'Marta' }), 'teacher');

  const { items } = await server.call(school.admin, 'listMembers');

  expect(items.map(({ name }) => name)).toEqual(['Zenon', 'Marta', 'Adam']);
});

test('a changed profile is found by its new name and phone in every school', async () => {
  const schools = [await server.createSchool(), await server.createSchool()];
  const teacher = await schools[0]!.addTeacher({ displayName: 'Ewa Lis' });
  await schools[1]!.addMembership(teacher, 'teacher');

  await server.call(teacher, 'updateProfile', { displayName: 'Ewa Żak', phone: '601700800' });

  for (const { admin } of schools) {
    const { items } = await server.call(admin, 'listMembers', { search: 'zak 601700' });
    expect(items).toMatchObject([{ name: 'Ewa Żak' }]);
  }
});

test('a removed teacher is not offered for groups', async () => {
  const school = await server.createSchool();
  const remainingTeacher = await school.addTeacher();

  await server.call(school.admin, 'removeMember', { userId: (await school.addTeacher()).userId });

  expect(await server.call(school.admin, 'listTeachers')).toMatchObject([
    { id: remainingTeacher.membershipId },
  ]);
});
