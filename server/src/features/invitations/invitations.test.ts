import { DAY_MS } from '@attendance/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addUser } from '../../../../dev/fixtures/userFixture';
import { readMailToken } from '../../../../test/support/mailTokens';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function inviteTeacher() {
  const { admin } = await server.createSchool();
  const email = `teacher.${admin.email}`;
  await server.call(admin, 'inviteStaff', { email, role: 'teacher' });
  const [invitation] = await server.call(admin, 'listStaffInvitations');
  return { admin, email, invitationId: invitation!.id };
}

async function getPreviewStatus(token: string) {
  return (await server.sendRequest(null, 'previewInvitation', { token })).statusCode;
}

test('guardians with a login or without an address are skipped', async () => {
  const school = await server.createSchool();
  const guardianIds = [
    (await school.addGuardian()).guardianId,
    (await school.addGuardianRecord()).id,
    (await school.addGuardianRecord({ email: 'ewa@example.com' })).id,
  ];

  expect(await server.call(school.admin, 'inviteGuardians', { guardianIds })).toMatchObject({
    invitedCount: 1,
  });
});

test('inviting everyone again reaches a guardian only after their link has expired', async () => {
  const school = await server.createSchool();
  await school.addGuardianRecord({ email: 'ewa@example.com' });
  await server.call(school.admin, 'inviteGuardians');

  expect(await server.call(school.admin, 'inviteGuardians')).toMatchObject({ invitedCount: 0 });
  server.clock.advanceBy(14 * DAY_MS);
  expect(await server.call(school.admin, 'inviteGuardians')).toMatchObject({ invitedCount: 1 });
});

test('inviting everyone skips a guardian whose access was removed', async () => {
  const school = await server.createSchool();
  await server.call(school.admin, 'removeMember', { userId: (await school.addGuardian()).userId });

  expect(await server.call(school.admin, 'inviteGuardians')).toMatchObject({ invitedCount: 0 });
});

test('an invitation looks the same whether or not its address has an account', async () => {
  const { admin } = await server.createSchool();
  const { email } = await addUser(server.services);
  await server.call(admin, 'inviteStaff', { email, role: 'teacher' });
  await server.call(admin, 'inviteStaff', { email: `unknown.${email}`, role: 'teacher' });

  const [first, second] = await server.call(admin, 'listStaffInvitations');

  expect(first).toEqual({ ...second, id: first!.id, email: first!.email });
});

test('the queued job holds no token', async () => {
  await server.runJobs();

  const { invitationId } = await inviteTeacher();

  const { rows } = await sql`select payload from graphile_worker._private_jobs`.execute(server.db);
  expect(rows).toEqual([{ payload: { id: invitationId, revision: 1 } }]);
});

test('a resend while the first mail is still queued sends one working link', async () => {
  const { admin, email, invitationId } = await inviteTeacher();

  await server.call(admin, 'resendInvitation', { invitationId });

  expect(await server.readMail(email)).toHaveLength(1);
  expect(await getPreviewStatus(await readMailToken(server, email, 'invitation'))).toBe(200);
});

test('revoking an invitation voids its link', async () => {
  const { admin, email, invitationId } = await inviteTeacher();
  const token = await readMailToken(server, email, 'invitation');

  await server.call(admin, 'revokeInvitation', { invitationId });

  expect(await getPreviewStatus(token)).toBe(404);
});

test("the mail is in the school's language", async () => {
  const { admin } = await server.createSchool({ school: { name: 'Dolphins', language: 'en' } });

  await server.call(admin, 'inviteStaff', { email: 'coach@example.com', role: 'teacher' });

  expect(await server.readMail('coach@example.com')).toMatchObject([{ subject: 'Invitation: Dolphins' }]);
});
