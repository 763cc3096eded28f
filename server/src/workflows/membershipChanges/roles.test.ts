import { expect, test } from 'vitest';
import { addUser } from '../../../../dev/fixtures/userFixture';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test('when the only two admins demote each other at once, exactly one remains', { repeats: 9 }, async () => {
  const school = await server.createSchool();
  const admins = [school.admin, await school.addMember('admin')] as const;

  await Promise.allSettled([
    server.call(admins[0], 'revokeRole', { membershipId: admins[1].membershipId }),
    server.call(admins[1], 'revokeRole', { membershipId: admins[0].membershipId }),
  ]);

  const currentMemberships = await school.runInScope(({ db }) =>
    db.selectFrom('memberships').select('role').where('endedAt', 'is', null).execute(),
  );
  expect(currentMemberships).toEqual([{ role: 'admin' }]);
});

test('the last admin cannot remove themselves', async () => {
  const { admin } = await server.createSchool();

  await expect(server.call(admin, 'removeMember', { userId: admin.userId })).rejects.toMatchObject({
    code: 'last_admin',
  });
});

test('an owner who teaches has no admin rights while acting as a teacher', async () => {
  const { admin } = await server.createSchool();

  const teacherGrant = await server.call(admin, 'grantRole', { userId: admin.userId, role: 'teacher' });

  await expect(server.call({ ...admin, ...teacherGrant }, 'listMembers')).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a role cannot be granted to an account outside the school', async () => {
  const { admin } = await server.createSchool();
  const { userId } = await addUser(server.services);

  await expect(server.call(admin, 'grantRole', { userId, role: 'teacher' })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('removing a member ends all their roles at once', async () => {
  const school = await server.createSchool();
  const guardian = await school.addGuardian();
  const admin = await school.addMembership(guardian, 'admin');

  await server.call(school.admin, 'removeMember', { userId: guardian.userId });

  await expect(server.call(guardian, 'listOwnChildren')).rejects.toMatchObject({ code: 'membership_ended' });
  await expect(server.call(admin, 'listMembers')).rejects.toMatchObject({ code: 'membership_ended' });
});

test("ending a teacher's role unassigns their groups", async () => {
  const school = await server.createSchool();
  const { membershipId } = await school.addTeacher();
  await school.addGroup({ teacherId: membershipId });

  await server.call(school.admin, 'revokeRole', { membershipId });

  expect(await server.call(school.admin, 'listGroups')).toMatchObject([{ teacherId: null }]);
});

test("ending a teacher's role removes their future covers and keeps past ones", async () => {
  const school = await server.createSchool();
  const { membershipId } = await school.addTeacher();
  const group = await school.addGroup();
  await school.addClass(group.id, '2027-01-05', { substituteTeacherId: membershipId });
  await school.addClass(group.id, '2027-01-12', { substituteTeacherId: membershipId });

  await server.call(school.admin, 'revokeRole', { membershipId });

  const classes = await school.runInScope(({ db }) =>
    db.selectFrom('classes').select('substituteTeacherId').orderBy('date').execute(),
  );
  expect(classes).toEqual([{ substituteTeacherId: membershipId }, { substituteTeacherId: null }]);
});

test('each effective role change is audited once, with its actor', async () => {
  const school = await server.createSchool();
  const { userId } = await school.addTeacher();

  const { membershipId } = await server.call(school.admin, 'grantRole', { userId, role: 'admin' });
  await server.call(school.admin, 'grantRole', { userId, role: 'admin' });
  await server.call(school.admin, 'revokeRole', { membershipId });

  const events = await school.runInScope(({ db }) =>
    db.selectFrom('auditEvents').selectAll().orderBy('id').execute(),
  );
  expect(events).toMatchObject([
    { action: 'role_granted', membershipId, actorUserId: school.admin.userId },
    { action: 'role_revoked', membershipId, actorUserId: school.admin.userId },
  ]);
});
