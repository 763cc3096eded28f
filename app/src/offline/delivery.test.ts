import { DAY_MS, HOUR_MS } from '@attendance/contract';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { afterEach, expect, test, vi } from 'vitest';
import {
  createTeacherDeviceScenario,
  POLL_OPTIONS,
  waitUntilAnswered,
} from '../../../test/support/teacherDeviceScenario';
import { startTestServer } from '../../../test/support/testServer';

const server = await startTestServer();

/** The one record that a tap of "absent" at 17:05 must leave on the server. */
const EXPECTED_RECORDS = [{ status: 'absent', markedAt: new Date('2027-01-19T16:05:00Z') }];

afterEach(() => void vi.useRealTimers());

function respondWithError(status: number, code: string) {
  return async () => Response.json({ error: { code, message: code } }, { status });
}

test('a mark arrives when the app is closed right after Save', async () => {
  const { device, app, buildMark, saveOnDevice, listRecords } = await createTeacherDeviceScenario(server);
  await saveOnDevice([buildMark('absent')]);
  app.terminate();
  expect(device.state.markRequestCount).toBe(0);

  await waitUntilAnswered(await device.launchApp());

  expect(await listRecords()).toMatchObject(EXPECTED_RECORDS);
});

test('a mark arrives when the app is closed with its request in flight', async () => {
  const { device, app, buildMark, saveOnDevice, listRecords } = await createTeacherDeviceScenario(server);
  device.interceptMarkRequests(() => new Promise(() => undefined));
  await saveOnDevice([buildMark('absent')]);
  await expect.poll(() => device.state.markRequestCount, POLL_OPTIONS).toBe(1);
  app.terminate();

  await waitUntilAnswered(await device.launchApp());

  expect(await listRecords()).toMatchObject(EXPECTED_RECORDS);
});

test('a mark arrives after two restarts without a connection', async () => {
  const { device, app, buildMark, saveOnDevice, listRecords } = await createTeacherDeviceScenario(server);
  device.setConnected(false);
  await saveOnDevice([buildMark('absent')]);
  app.terminate();
  (await device.launchApp()).terminate();
  const restartedApp = await device.launchApp();
  expect(restartedApp.getRecords()).toHaveLength(1);

  device.setConnected(true);
  await waitUntilAnswered(restartedApp);

  expect(await listRecords()).toMatchObject(EXPECTED_RECORDS);
});

test('a mark arrives when a newer build opens three days later', async () => {
  const { device, app, buildMark, saveOnDevice, listRecords } = await createTeacherDeviceScenario(server);
  device.setConnected(false);
  await saveOnDevice([buildMark('absent')]);
  await persistQueryClientSave({ queryClient: app.queryClient, ...app.persistOptions });
  app.terminate();
  server.clock.advanceBy(3 * DAY_MS);
  vi.setSystemTime(Date.now() + 3 * DAY_MS);
  device.setConnected(true);

  await waitUntilAnswered(await device.launchApp({ cacheVersion: 'next' }));

  expect(await listRecords()).toMatchObject(EXPECTED_RECORDS);
});

test('a mark arrives when the access token expired meanwhile', async () => {
  const { device, app, buildMark, saveOnDevice, listRecords } = await createTeacherDeviceScenario(server);
  device.setConnected(false);
  await saveOnDevice([buildMark('absent')]);
  server.clock.advanceBy(5 * HOUR_MS);

  device.setConnected(true);
  await waitUntilAnswered(app);

  expect(device.state.markRequestCount).toBe(2);
  expect(await listRecords()).toMatchObject(EXPECTED_RECORDS);
});

test('a mark waits for the next sign-in when the session was revoked', async () => {
  const { teacher, device, app, buildMark, saveOnDevice, listRecords } =
    await createTeacherDeviceScenario(server);
  await server.db.deleteFrom('sessions').where('userId', '=', teacher.userId).execute();
  await saveOnDevice([buildMark('absent')]);
  await expect.poll(() => app.session.store.getState().account, POLL_OPTIONS).toBeNull();
  app.terminate();

  await waitUntilAnswered(await device.launchApp({ user: teacher }));

  expect(await listRecords()).toMatchObject(EXPECTED_RECORDS);
});

test('a mark arrives after the server has failed for a while', async () => {
  const { device, app, buildMark, saveOnDevice, listRecords } = await createTeacherDeviceScenario(server);
  device.interceptMarkRequests(
    respondWithError(500, 'internal_error'),
    respondWithError(500, 'internal_error'),
    respondWithError(429, 'rate_limited'),
  );

  await saveOnDevice([buildMark('absent')]);
  await waitUntilAnswered(app);

  expect(await listRecords()).toMatchObject(EXPECTED_RECORDS);
});

test.each([200, 404])("a captive portal's page with status %i is no answer", async (status) => {
  const { device, app, buildMark, saveOnDevice } = await createTeacherDeviceScenario(server);
  device.interceptMarkRequests(async () => new Response('<html></html>', { status }));

  await saveOnDevice([buildMark('absent')]);
  await expect
    .poll(() => app.queryClient.getMutationCache().getAll()[0]?.state.isPaused, POLL_OPTIONS)
    .toBe(true);

  expect(app.getRecords()).toMatchObject([{ unsentMarks: [{ status: 'absent' }] }]);
});

test('a reply lost after the commit does not apply the marks twice', async () => {
  const { admin, device, app, buildMark, saveMarks, saveOnDevice, listRecords } =
    await createTeacherDeviceScenario(server);
  device.interceptMarkRequests(async (forward) => {
    await forward();
    await saveMarks([buildMark('present')], { caller: admin });
    throw new TypeError('Failed to fetch');
  });
  await saveOnDevice([buildMark('absent')]);
  await expect
    .poll(() => app.queryClient.getMutationCache().getAll()[0]?.state.isPaused, POLL_OPTIONS)
    .toBe(true);

  device.setConnected(true);
  await waitUntilAnswered(app);

  expect(device.state.markRequestCount).toBe(2);
  expect(await listRecords()).toMatchObject([{ status: 'present' }]);
});

test('an open tab sends the marks of a tab that was closed offline', async () => {
  const { device, app, addFamily, buildMark, saveOnDevice, listRecords } =
    await createTeacherDeviceScenario(server);
  const { childId } = await addFamily();
  const secondTab = await device.launchApp();
  device.setConnected(false);
  await saveOnDevice([buildMark('present', { childId })], secondTab);
  await saveOnDevice([buildMark('absent')]);
  app.terminate();

  device.setConnected(true);

  await expect.poll(() => listRecords(), POLL_OPTIONS).toHaveLength(2);
});

test.each([
  ['17:05', 'present'],
  ['17:40', 'absent'],
])(
  'on a phone 3 hours fast, a tap at a true %s against a correction at 17:30 leaves %s',
  async (tapTime, status) => {
    const setTrueTime = (time: string) =>
      vi.setSystemTime(server.clock.setWarsawTime('2027-01-19', time).getTime() + 3 * HOUR_MS);
    setTrueTime('17:05');
    const { admin, device, app, buildMark, saveMarks, saveOnDevice, listRecords } =
      await createTeacherDeviceScenario(server);
    device.setConnected(false);
    setTrueTime('17:30');
    await saveMarks([buildMark('present')], { caller: admin });
    setTrueTime(tapTime);
    await saveOnDevice([buildMark('absent', { markedAt: app.clock.now().toISOString() })]);

    setTrueTime('18:00');
    device.setConnected(true);
    await waitUntilAnswered(app);

    expect(await listRecords()).toMatchObject([{ status }]);
  },
);
