import { expect, test as base } from '@playwright/test';
import getPort from 'get-port';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { createTestEnvironment } from '../support/testEnvironment';
import { createEmptyDatabase } from '../../dev/database';
import { startServerProcess } from './support/serverProcess';

const REGISTRATION = {
  displayName: 'Zofia Tajna',
  email: 'zofia.tajna@example.com',
  password: 'niebieska-sowa-41',
};

const test = base.extend<{ environment: Awaited<ReturnType<typeof createTestEnvironment>> }>({
  environment: async ({}, provide) => {
    const environment = await createTestEnvironment();
    await provide(environment);
    await environment.close();
  },
});

test('starting without settings names each missing one', () => {
  const { status, stderr } = spawnSync(process.execPath, ['server/dist/main.js'], {
    env: {},
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr.match(/^\w+(?= is required)/gm)?.sort()).toEqual([
    'DATABASE_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'SECRET_KEY',
    'SMTP_URL',
    'SUPPORT_EMAIL',
  ]);
});

test('two processes that start together on an empty database both serve', async ({ environment }) => {
  const database = await createEmptyDatabase();
  const ports = [environment.variables.PORT, String(await getPort())];

  const servers = await Promise.all(
    ports.map((PORT) => startServerProcess({ ...environment.variables, DATABASE_URL: database.url, PORT })),
  );
  const exitCodes = await Promise.all(servers.map((server) => server.stop()));
  await database.drop();

  expect(exitCodes).toEqual([0, 0]);
});

test('SIGTERM lets a request in flight finish', async ({ environment }) => {
  const server = await startServerProcess(environment.variables);
  const request = createRequest(`${environment.url}/api/auth/register`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  const exitCode = server.stop();
  await expect
    .poll(() =>
      fetch(`${environment.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  const [response] = await once(request.end(JSON.stringify(REGISTRATION)), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

test('logs are JSON lines without personal data or tokens', async ({ environment, request }) => {
  let log = '';
  const server = await startServerProcess(
    { ...environment.variables, LOG_LEVEL: 'debug' },
    (output) => (log += output),
  );

  const grant = await (
    await request.post(`${environment.url}/api/auth/register`, { data: REGISTRATION })
  ).json();
  await request.get(`${environment.url}/api/account?search=Tajna`, {
    headers: { authorization: `Bearer ${grant.accessToken}` },
  });
  await request.get(`${environment.url}/invitation/${grant.refreshToken}`);
  await server.stop();

  expect(
    log
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toContainEqual(expect.objectContaining({ route: '/api/account', status: 200 }));
  for (const privateValue of [
    'Tajna',
    REGISTRATION.email,
    REGISTRATION.password,
    grant.accessToken,
    grant.refreshToken,
  ]) {
    expect(log).not.toContain(privateValue);
  }
});

test('scripts are served compressed and cached by hash, and the page is revalidated', async ({
  environment,
  request,
}) => {
  const server = await startServerProcess(environment.variables);

  const page = await request.get(`${environment.url}/any/screen`);
  const script = await request.get(environment.url + /<script src="([^"]+)"/.exec(await page.text())![1]);
  await server.stop();

  expect(page.headers()['cache-control']).toBe('no-cache');
  expect(script.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('the entry script and the signed-in script carry the compile hint', async ({ environment, request }) => {
  const server = await startServerProcess(environment.variables);
  const fetchText = async (path: string) => (await request.get(environment.url + path)).text();

  const entryScript = await fetchText(/\/_expo[^"]+\/index-\w+\.js/.exec(await fetchText('/'))![0]);
  const signedInScript = await fetchText(/\/_expo[^"]+\/SignedInNavigator-\w+\.js/.exec(entryScript)![0]);
  await server.stop();

  for (const script of [entryScript, signedInScript]) {
    expect(script.split('\n')[0]).toBe('//# allFunctionsCalledOnLoad');
  }
});
