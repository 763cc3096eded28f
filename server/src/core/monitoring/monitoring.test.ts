import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startSentrySink } from '../../../../test/support/sentrySink';
import { startTestServer } from '../../../../test/support/testServer';
import { describeError } from './logger';

const sink = await startSentrySink();
const server = await startTestServer({ SENTRY_DSN: sink.dsn, LOG_LEVEL: 'silent' });
afterAll(sink.close);

test('a failed request reaches Sentry without personal data or tokens', async () => {
  const { admin } = await server.createSchool();
  // The cast fails with a message that quotes the address.
  await sql`alter table locations add check (address::integer > 0) not valid`.execute(server.db);

  const response = await server.sendRequest(admin, 'createLocation', {
    name: 'Wola',
    address: 'Zofia Nowak zofia@example.com 601234567',
  });

  expect(response.json()).toEqual({ error: { code: 'internal_error', message: 'Internal server error' } });
  await expect.poll(() => sink.envelopes.join(), { timeout: 20_000 }).toContain('POST /api/locations');
  for (const privateValue of [
    'Zofia',
    'zofia@',
    '601234567',
    admin.email,
    await server.getAccessToken(admin.userId),
  ]) {
    expect(sink.envelopes.join()).not.toContain(privateValue);
  }
});

test('a logged error keeps its type, code and frames but not its message', () => {
  const error = Object.assign(new RangeError('Rejected\n    at zofia@example.com'), { code: 'EENVELOPE' });

  const facts = describeError(error);

  expect(facts).toMatchObject({ type: 'RangeError', code: 'EENVELOPE' });
  expect(facts.frames![0]).toContain('monitoring.test.ts');
  expect(JSON.stringify(facts)).not.toContain('zofia');
});
