import { expect, test } from 'vitest';
import { addUser, FIXTURE_PASSWORD } from '../../../../dev/fixtures/userFixture';
import { createTestClient } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';
import { createServer } from '../../server';

const server = await startTestServer({ TRUSTED_PROXY_COUNT: '1' });

function createProxyOptions(forwardedFor: string) {
  return { headers: { 'x-forwarded-for': forwardedFor } };
}

async function signIn(email: string, password: string, forwardedFor: string) {
  return (await server.sendRequest(null, 'signIn', { email, password }, createProxyOptions(forwardedFor)))
    .statusCode;
}

/** Uses up the ten attempts of a new user, with `getForwardedFor` giving each attempt's header. */
async function exhaustAttempts(getForwardedFor: (index: number) => string) {
  const { email } = await addUser(server.services);
  await Promise.all(Array.from({ length: 10 }, (_, index) => signIn(email, 'wrong', getForwardedFor(index))));
  return email;
}

test('ten wrong passwords block further attempts from that network', async () => {
  const email = await exhaustAttempts(() => '192.0.2.1');

  expect(await signIn(email.toUpperCase(), FIXTURE_PASSWORD, '192.0.2.1')).toBe(429);
});

test("a stranger's wrong passwords do not lock the owner out", async () => {
  const email = await exhaustAttempts(() => '192.0.2.2');

  expect(await signIn(email, FIXTURE_PASSWORD, '192.0.2.3')).toBe(200);
});

test('successful sign-ins do not count', async () => {
  const { email } = await addUser(server.services);

  for (let index = 0; index < 12; index++) {
    expect(await signIn(email, FIXTURE_PASSWORD, '192.0.2.4')).toBe(200);
  }
});

test('only the address that the proxy appended identifies the client', async () => {
  const email = await exhaustAttempts((index) => `198.51.100.${index}, 192.0.2.5`);

  expect(await signIn(email, FIXTURE_PASSWORD, '198.51.100.99, 192.0.2.5')).toBe(429);
});

test('addresses of one IPv6 subnet share a counter', async () => {
  const email = await exhaustAttempts((index) => `2001:db8::${index + 1}`);

  expect(await signIn(email, FIXTURE_PASSWORD, '2001:db8::ffff')).toBe(429);
});

test('a second server on the same database shares the counters', async () => {
  const email = await exhaustAttempts(() => '192.0.2.6');
  const secondServer = await createServer(server.services);

  const response = await createTestClient(secondServer).sendRequest(
    null,
    'signIn',
    { email, password: FIXTURE_PASSWORD },
    createProxyOptions('192.0.2.6'),
  );
  await secondServer.close();

  expect(response.statusCode).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('wrong join codes are refused after sixty guesses', async () => {
  const guessCode = async () =>
    (await server.sendRequest(null, 'previewJoinCode', { code: 'AAAAAAAA' })).statusCode;
  const statuses = await Promise.all(Array.from({ length: 61 }, guessCode));

  expect(statuses.filter((status) => status === 429)).toHaveLength(1);
});

test('one address receives at most five reset mails an hour', async () => {
  const { email } = await addUser(server.services);

  const responses = await Promise.all(
    Array.from({ length: 6 }, (_, index) =>
      server.sendRequest(null, 'requestPasswordReset', { email }, createProxyOptions(`192.0.2.${index}`)),
    ),
  );

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 204, 204, 204, 204, 429]);
});
