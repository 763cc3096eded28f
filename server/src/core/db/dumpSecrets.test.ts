import { HEADERS, PAYMENT_PROVIDERS } from '@attendance/contract';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { findValuesInDump } from '../../../../test/support/databaseDump';
import { createPaymentScenario } from '../../../../test/support/onlinePayments';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

afterEach(() => vi.restoreAllMocks());

/** The app sends a key with every write, which makes the server store the request's hash and its response. */
function buildIdempotentOptions() {
  return { headers: { [HEADERS.idempotencyKey]: randomUUID() } };
}

test('a dump holds no password or sign-in token', async () => {
  const [email, password, newPassword] = ['ewa@example.com', 'zielony-parasol-7', 'niebieski-rower-9'];
  const firstGrant = await server.call(
    null,
    'register',
    { displayName: 'Ewa Lis', email, password },
    buildIdempotentOptions(),
  );
  const secondGrant = await server.call(
    null,
    'refreshSession',
    { refreshToken: firstGrant.refreshToken },
    buildIdempotentOptions(),
  );
  await server.call(
    secondGrant,
    'changePassword',
    { currentPassword: password, newPassword },
    buildIdempotentOptions(),
  );
  const tokens = [firstGrant, secondGrant].flatMap((grant) => [grant.accessToken, grant.refreshToken!]);

  expect(await findValuesInDump(server, [email, password, newPassword, ...tokens])).toEqual([email]);
});

test('a dump holds no reset or invitation token while their mail jobs are still queued', async () => {
  const school = await server.createSchool();
  const { admin } = school;
  await school.addGuardianRecord({ email: 'opiekun@example.com' });
  await server.call(null, 'requestPasswordReset', { email: admin.email });
  await server.call(
    admin,
    'inviteStaff',
    { email: 'marta@example.com', role: 'admin' },
    buildIdempotentOptions(),
  );
  await server.call(admin, 'inviteGuardians', {}, buildIdempotentOptions());
  // A spam filter's refusal can quote the message's links.
  const sendSpy = vi
    .spyOn(server.services.mailer, 'send')
    .mockImplementation(({ text }) => Promise.reject(new Error(`554 Rejected: ${text}`)));

  await server.runJobs();

  const tokens = sendSpy.mock.calls.map(
    ([{ text }]) => /\/(?:invitation|reset-password)\/(\S+)/.exec(text)![1]!,
  );
  const { rows: queuedJobs } = await sql`select id from graphile_worker.jobs`.execute(server.db);
  expect([tokens.length, queuedJobs.length]).toEqual([3, 3]);
  expect(await findValuesInDump(server, tokens)).toEqual([]);
});

test('a dump holds no calendar feed token', async () => {
  const guardian = await (await server.createSchool()).addGuardian();
  await server.call(guardian, 'createCalendarFeed', {}, buildIdempotentOptions());
  const { url } = await server.call(guardian, 'getCalendarFeed');

  expect(await findValuesInDump(server, [url!.split('/').at(-2)!])).toEqual([]);
});

test.each(PAYMENT_PROVIDERS)('a dump holds no %s key or payment link', async (operator) => {
  const { school, guardian, buildMerchant } = await createPaymentScenario(server, operator);
  const keys = { ...buildMerchant('production'), isSandbox: false };
  await server.call(
    school.admin,
    operator === 'payu' ? 'savePayuKeys' : 'saveAutopayKeys',
    keys,
    buildIdempotentOptions(),
  );
  const { redirectUrl } = await server.call(
    guardian,
    'startPayment',
    { operator, returnTarget: 'web' },
    buildIdempotentOptions(),
  );
  const secrets = [
    keys.secondKey,
    keys.clientSecret,
    keys.sharedKey,
    redirectUrl!,
    server.services.settings.secretKey,
  ];

  expect(await findValuesInDump(server, secrets)).toEqual([]);
});
