import { expect, test } from 'vitest';
import { addUser, FIXTURE_PASSWORD } from '../../../../dev/fixtures/userFixture';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const newPassword = 'zielony-parasol-7';

async function signInOnTwoDevices() {
  const { email } = await addUser(server.services);
  const phone = await server.call(null, 'signIn', { email, password: FIXTURE_PASSWORD, deviceName: 'Phone' });
  const laptop = await server.call(null, 'signIn', {
    email,
    password: FIXTURE_PASSWORD,
    deviceName: 'Laptop',
  });
  return { email, phone, laptop };
}

test.each(['+48 601-234-567', '601 234 567', '0048601234567'])(
  'the phone number %s is normalized',
  async (phone) => {
    const user = await addUser(server.services);

    await server.call(user, 'updateProfile', { displayName: 'Ewa Lis', phone });

    expect(await server.call(user, 'getAccount')).toMatchObject({
      displayName: 'Ewa Lis',
      phone: '601234567',
    });
  },
);

test('changing one mail preference keeps the other', async () => {
  const user = await addUser(server.services);

  await server.call(user, 'updateMailPreferences', { isPostMailEnabled: false });
  await server.call(user, 'updateMailPreferences', { language: 'en' });

  expect(await server.call(user, 'getAccount')).toMatchObject({ language: 'en', isPostMailEnabled: false });
});

test('only the new password signs in after a change', async () => {
  const { email, phone } = await signInOnTwoDevices();

  await server.call(phone, 'changePassword', { currentPassword: FIXTURE_PASSWORD, newPassword });

  await expect(server.call(null, 'signIn', { email, password: newPassword })).resolves.toMatchObject({
    account: { email },
  });
  await expect(server.call(null, 'signIn', { email, password: FIXTURE_PASSWORD })).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});

test('changing the password signs out the other devices only', async () => {
  const { phone } = await signInOnTwoDevices();

  await server.call(phone, 'changePassword', { currentPassword: FIXTURE_PASSWORD, newPassword });

  expect(await server.call(phone, 'listSessions')).toMatchObject([{ deviceName: 'Phone' }]);
});

test('a password change with a wrong current password is refused', async () => {
  const user = await addUser(server.services);

  await expect(
    server.call(user, 'changePassword', { currentPassword: 'wrong', newPassword }),
  ).rejects.toMatchObject({
    code: 'wrong_password',
  });
});

test('the current device is listed first', async () => {
  const { phone } = await signInOnTwoDevices();

  expect(await server.call(phone, 'listSessions')).toMatchObject([
    { deviceName: 'Phone', isCurrent: true },
    { deviceName: 'Laptop', isCurrent: false },
  ]);
});

test('a revoked device loses access at once', async () => {
  const { phone, laptop } = await signInOnTwoDevices();
  const [, laptopSession] = await server.call(phone, 'listSessions');

  await server.call(phone, 'revokeSession', { sessionId: laptopSession!.id });

  await expect(server.call(laptop, 'getAccount')).rejects.toMatchObject({ code: 'unauthenticated' });
});
