import { DAY_MS, HEADERS } from '@attendance/contract';
import { expect, test } from 'vitest';
import { addUser, FIXTURE_PASSWORD, type FixtureUser } from '../../../../dev/fixtures/userFixture';
import { readMailToken } from '../../../../test/support/mailTokens';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const INVALID_INVITATION = { code: 'invitation_invalid' };

/** A guardian record with one child and a mailed invitation. */
async function inviteFamily() {
  const school = await server.createSchool();
  const email = `family.${school.admin.email}`;
  const { id: guardianId } = await school.addGuardianRecord({ email });
  const child = await school.addChild(guardianId);
  await server.call(school.admin, 'inviteGuardians', { guardianIds: [guardianId] });
  return { school, email, guardianId, child, token: await readMailToken(server, email, 'invitation') };
}

async function acceptAs(user: FixtureUser, token: string) {
  return { ...user, ...(await server.call(user, 'acceptInvitation', { token })) };
}

async function acceptAsNewUser(token: string) {
  return acceptAs(await addUser(server.services), token);
}

test('accepting claims the guardian record, whatever the address of the account', async () => {
  const { token, child } = await inviteFamily();

  const guardian = await acceptAsNewUser(token);

  expect(await server.call(guardian, 'listOwnChildren')).toMatchObject([{ id: child.id }]);
});

test('a stranger who registers the invited address gets no membership', async () => {
  const { email } = await inviteFamily();

  const { account } = await server.call(null, 'register', {
    displayName: 'Obcy',
    email,
    password: FIXTURE_PASSWORD,
  });

  expect(account.memberships).toEqual([]);
});

test('the invited guardian recovers an address that a stranger registered, and only they see the child', async () => {
  const { school, email, token, child } = await inviteFamily();
  await school.addCharge(child.id, { amount: 20_000 });
  const stranger = await server.call(null, 'register', {
    displayName: 'Obcy',
    email,
    password: FIXTURE_PASSWORD,
  });
  const newPassword = 'zielony-parasol-7';

  await server.call(null, 'requestPasswordReset', { email });
  await server.call(null, 'resetPassword', {
    token: await readMailToken(server, email, 'reset-password'),
    newPassword,
  });
  const guardian = await server.call(null, 'signIn', { email, password: newPassword });
  const grant = await server.call(guardian, 'acceptInvitation', { token });

  expect(await server.call({ ...guardian, ...grant }, 'getHome')).toMatchObject({
    children: [{ id: child.id }],
    balance: { balance: -20_000 },
  });
  await expect(server.call({ ...stranger, ...grant }, 'listOwnChildren')).rejects.toMatchObject({
    status: 401,
  });
});

test('an existing guardian ends up with one record that holds all children and payments', async () => {
  const { school, guardianId, token } = await inviteFamily();
  const { now } = school;
  await school.insertRow('payments', {
    guardianId,
    amount: 5000,
    method: 'cash',
    status: 'succeeded',
    createdAt: now,
    paidAt: now,
  });
  const guardian = await school.addGuardian();
  await school.addChild(guardian.guardianId, { name: 'Jan Nowak' });

  await acceptAs(guardian, token);

  const payments = await school.runInScope(({ db }) =>
    db.selectFrom('payments').select('guardianId').execute(),
  );
  expect(await server.call(guardian, 'listOwnChildren')).toMatchObject([
    { name: 'Jan Nowak' },
    { name: 'Zosia Nowak' },
  ]);
  expect(payments).toEqual([{ guardianId: guardian.guardianId }]);
});

test('a link accepted by three people at once works once', async () => {
  const { token } = await inviteFamily();

  const results = await Promise.allSettled(Array.from({ length: 3 }, () => acceptAsNewUser(token)));

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: INVALID_INVITATION },
    { reason: INVALID_INVITATION },
  ]);
});

test('a retry with the same idempotency key gets the same membership', async () => {
  const { token } = await inviteFamily();
  const user = await addUser(server.services);
  const options = { headers: { [HEADERS.idempotencyKey]: 'accept-invitation' } };

  const first = await server.call(user, 'acceptInvitation', { token }, options);

  expect(await server.call(user, 'acceptInvitation', { token }, options)).toEqual(first);
});

test('a link expires after 14 days', async () => {
  const { token } = await inviteFamily();

  server.clock.advanceBy(14 * DAY_MS - 1);
  expect(await server.call(null, 'previewInvitation', { token })).toMatchObject({ role: 'guardian' });
  server.clock.advanceBy(1);
  await expect(acceptAsNewUser(token)).rejects.toMatchObject(INVALID_INVITATION);
});

test('resending voids the old link before the new mail is sent', async () => {
  const { school, guardianId, token } = await inviteFamily();

  await server.call(school.admin, 'inviteGuardians', { guardianIds: [guardianId] });

  await expect(acceptAsNewUser(token)).rejects.toMatchObject(INVALID_INVITATION);
});

test("correcting a guardian's address voids the link sent to the old one", async () => {
  const { school, guardianId, token } = await inviteFamily();

  await server.call(school.admin, 'updateGuardian', {
    guardianId,
    name: 'Ewa Kowalska',
    email: 'corrected@example.com',
  });

  await expect(acceptAsNewUser(token)).rejects.toMatchObject(INVALID_INVITATION);
});

test('a new invitation restores the children of a removed guardian', async () => {
  const { school, guardianId, token, child } = await inviteFamily();
  const guardian = await acceptAsNewUser(token);
  await server.call(school.admin, 'removeMember', { userId: guardian.userId });

  await server.call(school.admin, 'inviteGuardians', { guardianIds: [guardianId] });
  await acceptAs(guardian, await readMailToken(server, guardian.email, 'invitation'));

  expect(await server.call(guardian, 'listOwnChildren')).toMatchObject([{ id: child.id }]);
});

test('an invited teacher takes only those of their groups that have no teacher', async () => {
  const school = await server.createSchool();
  const { membershipId: existingTeacherId } = await school.addTeacher();
  const freeGroup = await school.addGroup({ name: 'A' });
  const takenGroup = await school.addGroup({ name: 'B', teacherId: existingTeacherId });
  const email = `teacher.${school.admin.email}`;
  await server.call(school.admin, 'inviteStaff', {
    email,
    role: 'teacher',
    groupIds: [freeGroup.id, takenGroup.id],
  });

  const teacher = await acceptAsNewUser(await readMailToken(server, email, 'invitation'));

  expect(await server.call(school.admin, 'listGroups')).toMatchObject([
    { teacherId: teacher.membershipId },
    { teacherId: existingTeacherId },
  ]);
});

test('an unused invitation does not readmit a removed teacher', async () => {
  const school = await server.createSchool();
  const teacher = await school.addTeacher();
  await server.call(school.admin, 'inviteStaff', { email: teacher.email, role: 'teacher' });
  const token = await readMailToken(server, teacher.email, 'invitation');

  await server.call(school.admin, 'removeMember', { userId: teacher.userId });

  await expect(acceptAs(teacher, token)).rejects.toMatchObject(INVALID_INVITATION);
});
