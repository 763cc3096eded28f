import { routes } from '@attendance/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';

const { app } = await startTestServer();

test('the health check answers without a session', async () => {
  expect((await app.inject('/health')).json()).toEqual({ status: 'ok' });
});

test('the OpenAPI document marks exactly the public routes as needing no token', async () => {
  const { paths } = (await app.inject('/api/openapi.json')).json();
  const operations = Object.values(paths).flatMap((methods) => Object.values(methods as object));

  const publicOperationIds = operations
    .filter(({ security }) => security?.length === 0)
    .map(({ operationId }) => operationId);

  const publicRouteNames = Object.entries(routes)
    .filter(([, route]) => route.access === 'public')
    .map(([name]) => name);
  expect(publicOperationIds.sort()).toEqual(publicRouteNames.sort());
  expect(operations).toHaveLength(Object.keys(routes).length);
});

test('responses forbid inline scripts and content sniffing', async () => {
  const { headers } = await app.inject('/health');

  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers['x-content-type-options']).toBe('nosniff');
});

test.each([
  ['malformed JSON', 'application/json', '{"email":', 'malformed_request'],
  ['a form post', 'application/x-www-form-urlencoded', 'email=a', 'malformed_request'],
  [
    'a body over 512 kB',
    'application/json',
    JSON.stringify({ email: 'a'.repeat(600_000) }),
    'payload_too_large',
  ],
])('%s is refused in the common error shape', async (_name, contentType, payload, code) => {
  const response = await app.inject({
    method: 'POST',
    url: '/api/auth/sign-in',
    headers: { 'content-type': contentType },
    payload,
  });

  expect(response.json()).toEqual({ error: { code, message: expect.any(String) } });
});
