import { HOUR_MS } from '@attendance/contract';
import { setTimeout as delay } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { FIXTURE_PASSWORD } from '../../../dev/fixtures/userFixture';
import { createMemoryStorage, createMemoryTokenStore } from '../../../test/support/memoryPlatform';
import { startTestServer } from '../../../test/support/testServer';
import { createSessionChannel } from '../platform/browser/sessionChannel';
import { createProcessLocks } from '../platform/phone/processLocks';
import type { Platform } from '../platform/platform';
import { createServices } from '../services';
import { getCacheKeyPrefix } from './storageKeys';

const server = await startTestServer();

async function createSignedInDevice() {
  const { admin } = await server.createSchool();
  const network = { isConnected: true, paths: [] as string[] };
  const platform = {
    serverUrl: server.url,
    storage: createMemoryStorage(),
    refreshTokens: createMemoryTokenStore(),
    runExclusively: createProcessLocks(),
    fetch: (url, init) => {
      network.paths.push(new URL(url).pathname);
      return network.isConnected ? fetch(url, init) : Promise.reject(new TypeError('Failed to fetch'));
    },
  } as Platform;
  const { session, callApi } = createServices(platform);
  await session.restore();
  await session.signIn({ email: admin.email, password: FIXTURE_PASSWORD });
  const caller = { userId: admin.userId, membershipId: admin.membershipId, previewGuardianId: null };
  return { admin, network, platform, session, listLocations: () => callApi('listLocations', {}, { caller }) };
}

test('parallel requests with an expired token share one refresh', async () => {
  const { network, listLocations } = await createSignedInDevice();
  server.clock.advanceBy(HOUR_MS);

  const results = await Promise.all([listLocations(), listLocations(), listLocations()]);

  expect(results.map((locations) => locations.length)).toEqual([1, 1, 1]);
  expect(network.paths.filter((path) => path.endsWith('/refresh'))).toHaveLength(1);
});

test('a restart without a connection keeps the user signed in', async () => {
  const { admin, network, platform } = await createSignedInDevice();
  network.isConnected = false;
  const { session } = createServices(platform);

  await session.restore();
  await expect(session.reloadAccount()).rejects.toMatchObject({ code: 'offline' });

  expect(session.store.getState()).toMatchObject({
    account: { id: admin.userId },
    membershipId: admin.membershipId,
  });
});

test('a session that the server revoked ends on the device', async () => {
  const { admin, session, listLocations } = await createSignedInDevice();
  await server.db.deleteFrom('sessions').where('userId', '=', admin.userId).execute();

  await expect(listLocations()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(session.store.getState().account).toBeNull();
});

test('signing out offline revokes the session after reconnecting', async () => {
  const { network, platform, session } = await createSignedInDevice();
  const refreshToken = await platform.refreshTokens.read();
  network.isConnected = false;
  await session.signOut();

  network.isConnected = true;
  await session.completePendingSignOut();

  await expect(server.call(null, 'refreshSession', { refreshToken })).rejects.toMatchObject({ status: 401 });
});

test("signing out deletes the user's cache", async () => {
  const { admin, platform, session } = await createSignedInDevice();
  const cacheKey = `${getCacheKeyPrefix(admin.userId)}queries`;
  await platform.storage.setItem(cacheKey, '{}');

  await session.signOut();

  expect(await platform.storage.getItem(cacheKey)).toBeNull();
});

test("a request created for one user is never sent with the next user's token", async () => {
  const { network, session, listLocations } = await createSignedInDevice();
  const nextUser = (await server.createSchool()).admin;
  await session.signOut();
  await session.signIn({ email: nextUser.email, password: FIXTURE_PASSWORD });

  await expect(listLocations()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(network.paths).not.toContain('/api/locations');
});

test("a slow sign-out does not delete the next sign-in's token", async () => {
  const { admin, platform, session } = await createSignedInDevice();
  const slowSignOut = delay(500, new Response(null, { status: 204 }));
  vi.spyOn(platform, 'fetch').mockReturnValueOnce(slowSignOut);
  await session.signOut();

  await session.signIn({ email: admin.email, password: FIXTURE_PASSWORD });
  await slowSignOut;
  await session.reloadAccount();

  expect(await platform.refreshTokens.read()).not.toBeNull();
});

test('signing out while a refreshed token is being stored stays signed out', async () => {
  const { platform, session, listLocations } = await createSignedInDevice();
  vi.spyOn(platform.refreshTokens, 'write').mockImplementationOnce(() => session.signOut());
  server.clock.advanceBy(HOUR_MS);

  await expect(listLocations()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(session.store.getState().account).toBeNull();
});

test('signing out offline signs out the other tabs', async () => {
  const { network, platform } = await createSignedInDevice();
  const firstTab = createServices({ ...platform, sessionChannel: createSessionChannel() });
  const secondTab = createServices({ ...platform, sessionChannel: createSessionChannel() });
  await Promise.all([firstTab.session.restore(), secondTab.session.restore()]);
  network.isConnected = false;

  await firstTab.session.signOut();

  await expect.poll(() => secondTab.session.store.getState().account).toBeNull();
});

test('signing in deletes the cache that another user left', async () => {
  const { admin, platform } = await createSignedInDevice();
  const cacheKey = `${getCacheKeyPrefix(admin.userId)}queries`;
  await platform.storage.setItem(cacheKey, '{}');
  const nextUser = (await server.createSchool()).admin;

  await createServices(platform).session.signIn({ email: nextUser.email, password: FIXTURE_PASSWORD });

  expect(await platform.storage.getItem(cacheKey)).toBeNull();
});
