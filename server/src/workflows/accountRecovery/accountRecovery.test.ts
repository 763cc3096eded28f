import { HOUR_MS } from '@attendance/contract';
import { expect, test } from 'vitest';
import { addUser, FIXTURE_PASSWORD } from '../../../../dev/fixtures/userFixture';
import { readMailToken } from '../../../../test/support/mailTokens';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const NEW_PASSWORD = 'zielony-parasol-7';
const INVALID_LINK = { code: 'reset_link_invalid' };

async function requestResetToken({ email }: { email: string }) {
  await server.call(null, 'requestPasswordReset', { email });
  return readMailToken(server, email, 'reset-password');
}

function resetPassword(token: string, newPassword = NEW_PASSWORD) {
  return server.call(null, 'resetPassword', { token, newPassword });
}

test('the mailed link sets a new password', async () => {
  const user = await addUser(server.services);

  await resetPassword(await requestResetToken(user));

  const { account } = await server.call(null, 'signIn', { email: user.email, password: NEW_PASSWORD });
  expect(account.id).toBe(user.userId);
});

test('an unknown address gets the usual response and no mail', async () => {
  const response = await server.sendRequest(null, 'requestPasswordReset', { email: 'nobody@example.com' });

  expect(response.statusCode).toBe(204);
  expect(await server.readMail('nobody@example.com')).toEqual([]);
});

test('a link used twice at once works once', async () => {
  const token = await requestResetToken(await addUser(server.services));

  const results = await Promise.allSettled([resetPassword(token), resetPassword(token)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a link expires after an hour', async () => {
  const token = await requestResetToken(await addUser(server.services));

  server.clock.advanceBy(HOUR_MS);

  await expect(resetPassword(token)).rejects.toMatchObject(INVALID_LINK);
});

test('a newer link voids the previous one', async () => {
  const user = await addUser(server.services);
  const firstToken = await requestResetToken(user);

  await requestResetToken(user);

  await expect(resetPassword(firstToken)).rejects.toMatchObject(INVALID_LINK);
});

test('changing the password voids an unused link', async () => {
  const user = await addUser(server.services);
  const token = await requestResetToken(user);

  await server.call(user, 'changePassword', { currentPassword: FIXTURE_PASSWORD, newPassword: NEW_PASSWORD });

  await expect(resetPassword(token)).rejects.toMatchObject(INVALID_LINK);
});

test('a common password is refused without spending the link', async () => {
  const user = await addUser(server.services);
  const token = await requestResetToken(user);

  await expect(resetPassword(token, 'password123')).rejects.toMatchObject({
    issue: { code: 'commonPassword' },
  });

  expect(await resetPassword(token)).toEqual({ email: user.email });
});

test('a reset signs out every device', async () => {
  const user = await addUser(server.services);
  const { accessToken, refreshToken } = await server.call(null, 'signIn', {
    email: user.email,
    password: FIXTURE_PASSWORD,
  });

  await resetPassword(await requestResetToken(user));

  await expect(server.call({ accessToken }, 'getAccount')).rejects.toMatchObject({ status: 401 });
  await expect(server.call(null, 'refreshSession', { refreshToken })).rejects.toMatchObject({ status: 401 });
});

test('a reset revokes calendar feeds', async () => {
  const guardian = await (await server.createSchool()).addGuardian();
  await server.call(guardian, 'createCalendarFeed');
  const feedUrl = (await server.call(guardian, 'getCalendarFeed')).url!;
  expect((await fetch(feedUrl)).status).toBe(200);

  await resetPassword(await requestResetToken(guardian));

  expect((await fetch(feedUrl)).status).toBe(404);
});
