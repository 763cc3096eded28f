import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();
const location = { name: 'Wola', address: 'ul. Wolska 5' };
const options = { headers: { 'idempotency-key': 'first-request' } };

test('simultaneous requests with one key create one object and get one response', async () => {
  const { admin } = await server.createSchool();

  const results = await Promise.all(
    Array.from({ length: 5 }, () => server.call(admin, 'createLocation', location, options)),
  );

  expect(new Set(results.map(({ id }) => id)).size).toBe(1);
  expect(await server.call(admin, 'listLocations')).toMatchObject([{ name: 'Mokotów' }, { name: 'Wola' }]);
});

test('a key cannot be reused for a different request', async () => {
  const { admin } = await server.createSchool();
  await server.call(admin, 'createLocation', location, options);

  await expect(
    server.call(admin, 'createLocation', { ...location, name: 'Ochota' }, options),
  ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
});

test("one user's key does not return another user's response", async () => {
  const [firstSchool, secondSchool] = [await server.createSchool(), await server.createSchool()];

  const first = await server.call(firstSchool.admin, 'createLocation', location, options);
  const second = await server.call(secondSchool.admin, 'createLocation', location, options);

  expect(second.id).not.toBe(first.id);
});
