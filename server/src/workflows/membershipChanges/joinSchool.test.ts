import { DAY_MS, MINUTE_MS, type ApiArgs } from '@attendance/contract';
import { expect, test } from 'vitest';
import type { SchoolFixture } from '../../../../dev/fixtures/SchoolFixture';
import { addUser } from '../../../../dev/fixtures/userFixture';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const NOT_RECOGNISED = { code: 'code_not_recognised' };

async function getJoinCode({ admin }: SchoolFixture, joinCodeId: string) {
  const { items } = await server.call(admin, 'listJoinCodes');
  return items.find(({ id }) => id === joinCodeId)!;
}

async function createJoinCode(school: SchoolFixture, args: Partial<ApiArgs<'createJoinCode'>> = {}) {
  const { id } = await server.call(school.admin, 'createJoinCode', { role: 'guardian', ...args });
  return getJoinCode(school, id);
}

async function joinAsNewUser(code: string) {
  const user = await addUser(server.services);
  return { ...user, ...(await server.call(user, 'joinSchool', { code })) };
}

test('a code for two admits two people even if the first enters it twice', async () => {
  const school = await server.createSchool();
  const { id, code } = await createJoinCode(school, { groupId: (await school.addGroup()).id, maxUses: 2 });

  const firstGuardian = await joinAsNewUser(code);
  await server.call(firstGuardian, 'joinSchool', { code });
  await joinAsNewUser(code);

  await expect(joinAsNewUser(code)).rejects.toMatchObject(NOT_RECOGNISED);
  expect((await server.call(school.admin, 'listMembers', { role: 'guardian' })).items).toHaveLength(2);
  expect(await getJoinCode(school, id)).toMatchObject({ useCount: 2, status: 'exhausted' });
});

test('the group of a guardian code is only suggested', async () => {
  const school = await server.createSchool();
  const group = await school.addGroup();
  await school.addClass(group.id, school.today);

  const guardian = await joinAsNewUser((await createJoinCode(school, { groupId: group.id })).code);

  const { memberships } = await server.call(guardian, 'getAccount');
  expect(memberships).toMatchObject([{ role: 'guardian', suggestedGroupId: group.id }]);
  expect(await server.call(guardian, 'getHome')).toMatchObject({ children: [], classes: [] });
  expect(await server.call(school.admin, 'listGroups')).toMatchObject([
    { enrolledCount: 0, waitingCount: 0 },
  ]);
});

test('joining does not claim a guardian record with the same address', async () => {
  const school = await server.createSchool();
  const user = await addUser(server.services);
  await school.addChild((await school.addGuardianRecord({ email: user.email })).id);

  const grant = await server.call(user, 'joinSchool', { code: (await createJoinCode(school)).code });

  expect(await server.call({ ...user, ...grant }, 'listOwnChildren')).toEqual([]);
});

test('five people racing for the last use admit one', async () => {
  const { code } = await createJoinCode(await server.createSchool(), { maxUses: 1 });

  const results = await Promise.allSettled(Array.from({ length: 5 }, () => joinAsNewUser(code)));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('entering a single-use code twice at once returns one membership', async () => {
  const { code } = await createJoinCode(await server.createSchool(), { maxUses: 1 });
  const user = await addUser(server.services);

  const [first, second] = await Promise.all([
    server.call(user, 'joinSchool', { code }),
    server.call(user, 'joinSchool', { code }),
  ]);

  expect(second).toEqual(first);
});

test('a code is accepted in lower case and with separators', async () => {
  const { code } = await createJoinCode(await server.createSchool());

  const guardian = await joinAsNewUser(` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());

  expect((await server.call(guardian, 'getAccount')).memberships).toHaveLength(1);
});

test('codes have 8 characters and no look-alikes', async () => {
  const school = await server.createSchool();

  const joinCodes = await Promise.all(Array.from({ length: 20 }, () => createJoinCode(school)));

  expect(joinCodes.filter(({ code }) => !/^[^0O1IL2Z5S8BUV]{8}$/.test(code))).toEqual([]);
});

test.each(['teacher', 'admin'] as const)(
  'a code for the %s role defaults to one use and 7 days',
  async (role) => {
    const joinCode = await createJoinCode(await server.createSchool(), { role });

    expect(joinCode).toMatchObject({ maxUses: 1, expiresAt: { date: '2027-01-14', time: '10:00' } });
  },
);

test.each(['joinSchool', 'previewJoinCode'] as const)(
  '%s answers unknown, expired, revoked and exhausted codes alike',
  async (routeName) => {
    const school = await server.createSchool();
    const expired = await createJoinCode(school, { validDays: 1 });
    const revoked = await createJoinCode(school);
    const exhausted = await createJoinCode(school, { maxUses: 1 });
    await server.call(school.admin, 'revokeJoinCode', { joinCodeId: revoked.id });
    await joinAsNewUser(exhausted.code);
    server.clock.advanceBy(DAY_MS);
    const user = await addUser(server.services);

    for (const code of ['AAAAAAAA', expired.code, revoked.code, exhausted.code]) {
      const response = await server.sendRequest(user, routeName, { code });
      expect(response.json()).toEqual({ error: { ...NOT_RECOGNISED, message: 'Code not recognised' } });
    }
  },
);

test('a teacher code assigns its group only while the group has no teacher', async () => {
  const school = await server.createSchool();
  const { code } = await createJoinCode(school, {
    role: 'teacher',
    groupId: (await school.addGroup()).id,
    maxUses: 2,
  });

  const firstTeacher = await joinAsNewUser(code);
  await joinAsNewUser(code);

  expect(await server.call(school.admin, 'listGroups')).toMatchObject([
    { teacherId: firstTeacher.membershipId },
  ]);
});

test('a removed member cannot rejoin with a code that predates the removal', async () => {
  const school = await server.createSchool();
  const { code } = await createJoinCode(school, { role: 'admin', maxUses: 5 });
  const formerAdmin = await joinAsNewUser(code);

  await server.call(school.admin, 'removeMember', { userId: formerAdmin.userId });

  await expect(server.call(formerAdmin, 'joinSchool', { code })).rejects.toMatchObject(NOT_RECOGNISED);
});

test('a removed admin cannot rejoin in another role with a code that they could read', async () => {
  const school = await server.createSchool();
  const formerAdmin = await school.addMember('admin');
  const { code } = await createJoinCode(school, { role: 'teacher' });

  await server.call(school.admin, 'removeMember', { userId: formerAdmin.userId });

  await expect(server.call(formerAdmin, 'joinSchool', { code })).rejects.toMatchObject(NOT_RECOGNISED);
});

test('a removed guardian who rejoins with a newer code does not get the children back', async () => {
  const school = await server.createSchool();
  const guardian = await school.addGuardian();
  await school.addChild(guardian.guardianId);
  await server.call(school.admin, 'removeMember', { userId: guardian.userId });
  server.clock.advanceBy(MINUTE_MS);

  await server.call(guardian, 'joinSchool', { code: (await createJoinCode(school)).code });

  expect(await server.call(guardian, 'listOwnChildren')).toEqual([]);
});

test('renewing an expired code makes it work again', async () => {
  const school = await server.createSchool();
  const { id, code } = await createJoinCode(school, { validDays: 1 });
  server.clock.advanceBy(2 * DAY_MS);

  await server.call(school.admin, 'updateJoinCode', { joinCodeId: id, validDays: 30 });

  expect(await server.call(null, 'previewJoinCode', { code })).toEqual({
    schoolName: school.record.name,
    role: 'guardian',
  });
});

test('a removed admin cannot use an earlier staff code from a new account', async () => {
  const school = await server.createSchool();
  const formerAdmin = await school.addMember('admin');
  const { code } = await createJoinCode(school, { role: 'admin' });

  await server.call(school.admin, 'removeMember', { userId: formerAdmin.userId });

  await expect(joinAsNewUser(code)).rejects.toMatchObject(NOT_RECOGNISED);
});
