import { expect, test } from 'vitest';
import { FIXTURE_PASSWORD } from '../../../../dev/fixtures/userFixture';
import { createEnrolmentScenario } from '../../../../test/support/enrolment';
import { readMailToken } from '../../../../test/support/mailTokens';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

/** Approves a visitor at 20000. A stranger then registers the visitor's address. */
async function approveImpersonatedVisitor() {
  const { admin, applyAsVisitor } = await createEnrolmentScenario(server);
  const { requestId, email } = await applyAsVisitor('Maja Lis');
  await server.call(admin, 'approveRequest', { requestId });
  const stranger = await server.call(null, 'register', {
    displayName: 'Ewa Lis',
    email,
    password: FIXTURE_PASSWORD,
  });
  return { email, stranger, token: await readMailToken(server, email, 'invitation') };
}

async function recoverAccount(email: string) {
  const password = 'zielony-parasol-7';
  await server.call(null, 'requestPasswordReset', { email });
  const token = await readMailToken(server, email, 'reset-password');
  await server.call(null, 'resetPassword', { token, newPassword: password });
  return server.call(null, 'signIn', { email, password });
}

test("a stranger who registers an approved visitor's address gets no access", async () => {
  const { stranger } = await approveImpersonatedVisitor();

  expect(await server.call(stranger, 'getAccount')).toMatchObject({ memberships: [] });
});

test('the visitor resets the password, accepts the invitation and sees the child and the charge', async () => {
  const { email, token } = await approveImpersonatedVisitor();

  const visitor = await recoverAccount(email);
  const guardian = { ...visitor, ...(await server.call(visitor, 'acceptInvitation', { token })) };

  expect(await server.call(guardian, 'listOwnChildren')).toMatchObject([{ name: 'Maja Lis' }]);
  expect(await server.call(guardian, 'getOwnBilling')).toMatchObject({ balance: { balance: -20_000 } });
});

test("the visitor's invitation works once", async () => {
  const { email, token } = await approveImpersonatedVisitor();
  const { stranger: otherUser } = await approveImpersonatedVisitor();
  await server.call(await recoverAccount(email), 'acceptInvitation', { token });

  await expect(server.call(otherUser, 'acceptInvitation', { token })).rejects.toMatchObject({
    code: 'invitation_invalid',
  });
});

test.each([
  [19_999, 0],
  [20_000, 1],
])(
  'after %i invitations today, an approval reports %i uninvited families',
  async (mailCount, uninvitedCount) => {
    const { school, admin, applyAsVisitor } = await createEnrolmentScenario(server);
    await school.insertRow('invitationCounters', { date: school.today, mailCount });
    const { requestId } = await applyAsVisitor();

    expect(await server.call(admin, 'approveRequest', { requestId })).toEqual({ uninvitedCount });
  },
);
