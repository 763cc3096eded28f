import { DAY_MS, MINUTE_MS, type SessionGrant } from '@attendance/contract';
import { describe, expect, test } from 'vitest';
import { addUser, FIXTURE_PASSWORD } from '../../../../dev/fixtures/userFixture';
import { startTestServer } from '../../../../test/support/testServer';
import { verifyPassword } from './passwords';
import { replacePassword } from './replacePassword';
import { startSession } from './sessions';

const server = await startTestServer();
const password = FIXTURE_PASSWORD;

async function signInNewUser() {
  const { email } = await addUser(server.services);
  return server.call(null, 'signIn', { email, password });
}

function refreshGrant({ refreshToken }: SessionGrant) {
  return server.call(null, 'refreshSession', { refreshToken });
}

async function getAccountStatus({ accessToken }: SessionGrant) {
  return (await server.sendRequest({ accessToken }, 'getAccount')).statusCode;
}

describe('registration', () => {
  test('an address signs in whatever its case', async () => {
    await server.call(null, 'register', { displayName: 'Ewa Lis', email: ' Ewa.Lis@Example.com ', password });

    const { account } = await server.call(null, 'signIn', { email: 'EWA.LIS@example.com', password });

    expect(account.email).toBe('ewa.lis@example.com');
  });

  test.each(['password123', 'Qwerty123', '12345678'])(
    'the common password %s is refused',
    async (password) => {
      await expect(
        server.call(null, 'register', { displayName: 'Ewa Lis', email: 'common@example.com', password }),
      ).rejects.toMatchObject({ field: 'password', issue: { code: 'commonPassword' } });
    },
  );

  test('a repeated registration returns the same account', async () => {
    const registration = { displayName: 'Ewa Lis', email: 'repeat@example.com', password };

    const [first, second] = await Promise.all([
      server.call(null, 'register', registration),
      server.call(null, 'register', registration),
    ]);

    expect(second.account.id).toBe(first.account.id);
  });

  test('a taken address is refused with another password', async () => {
    const { email } = await addUser(server.services);

    await expect(
      server.call(null, 'register', { displayName: 'Ewa Lis', email, password: 'zielony-parasol-7' }),
    ).rejects.toMatchObject({ code: 'email_taken' });
  });
});

describe('sign-in', () => {
  test('a wrong password and an unknown address get the same response', async () => {
    const { email } = await addUser(server.services);

    const wrongPassword = await server.sendRequest(null, 'signIn', { email, password: 'wrong' });
    const unknownAddress = await server.sendRequest(null, 'signIn', { email: `no.${email}`, password });

    expect(wrongPassword.statusCode).toBe(401);
    expect(unknownAddress.body).toBe(wrongPassword.body);
  });

  test('a password that is replaced after its verification starts no session', async () => {
    const { userId, email } = await addUser(server.services);
    const verifiedPassword = await verifyPassword(server.db, { email }, password);

    await replacePassword(server.db, { userId, newPassword: 'zielony-parasol-7' });

    await expect(startSession(server.services, verifiedPassword!, null)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  test('the cookie transport puts the refresh token only in an HttpOnly cookie', async () => {
    const { email } = await addUser(server.services);

    const response = await server.sendRequest(null, 'signIn', {
      email,
      password,
      refreshTransport: 'cookie',
    });

    expect(response.json().refreshToken).toBeNull();
    expect(response.cookies).toMatchObject([{ name: 'refresh_token', httpOnly: true, sameSite: 'Strict' }]);
  });
});

describe('tokens', () => {
  test('an access token expires after 15 minutes', async () => {
    const grant = await signInNewUser();

    server.clock.advanceBy(15 * MINUTE_MS - 1);
    expect(await getAccountStatus(grant)).toBe(200);
    server.clock.advanceBy(1);
    expect(await getAccountStatus(grant)).toBe(401);
  });

  test('a refresh returns a new refresh token and a working access token', async () => {
    const first = await signInNewUser();
    server.clock.advanceBy(DAY_MS);

    const second = await refreshGrant(first);

    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(await getAccountStatus(second)).toBe(200);
  });

  test('a refresh whose response was lost can be repeated', async () => {
    const first = await signInNewUser();
    await refreshGrant(first);

    const retried = await refreshGrant(first);

    expect(await getAccountStatus(await refreshGrant(retried))).toBe(200);
  });

  test('a token replayed after its successor was used ends the session', async () => {
    const first = await signInNewUser();
    const third = await refreshGrant(await refreshGrant(first));

    await expect(refreshGrant(first)).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(await getAccountStatus(third)).toBe(401);
    await expect(refreshGrant(third)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('a session expires after 90 idle days', async () => {
    const grant = await signInNewUser();

    server.clock.advanceBy(90 * DAY_MS);

    await expect(refreshGrant(grant)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('a refresh restarts the idle timeout', async () => {
    const first = await signInNewUser();
    server.clock.advanceBy(89 * DAY_MS);
    const second = await refreshGrant(first);

    server.clock.advanceBy(89 * DAY_MS);

    expect(await getAccountStatus(await refreshGrant(second))).toBe(200);
  });

  test('signing out ends only that session', async () => {
    const phone = await signInNewUser();
    const laptop = await server.call(null, 'signIn', { email: phone.account.email, password });

    await server.call(null, 'signOut', { refreshToken: phone.refreshToken });

    expect([await getAccountStatus(phone), await getAccountStatus(laptop)]).toEqual([401, 200]);
  });
});
