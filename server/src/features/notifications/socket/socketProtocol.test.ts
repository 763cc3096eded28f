import { SOCKET_CLOSE_CODES, SOCKET_HEARTBEAT_INTERVAL_MS } from '@attendance/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { endMembership } from '../../../../../test/support/notifications';
import { startTestServer } from '../../../../../test/support/testServer';
import { openMemberSocket, openSocket } from '../../../../../test/support/testSocket';

const ABNORMAL_CLOSE_CODE = 1006;

const server = await startTestServer();

async function getRefusalCode(accessToken: string, membershipId: string) {
  const client = await openSocket(server.url);
  client.sendMessage({ type: 'authenticate', accessToken, membershipId, language: 'pl' });
  return client.closeCode;
}

async function openSocketWithFakeInterval() {
  const { admin } = await server.createSchool();
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  return openMemberSocket(server, admin);
}

test('an unknown token is refused', async () => {
  const { admin } = await server.createSchool();

  expect(await getRefusalCode('unknown', admin.membershipId)).toBe(SOCKET_CLOSE_CODES.unauthenticated);
});

test("another user's membership is refused", async () => {
  const school = await server.createSchool();
  const accessToken = await server.getAccessToken((await school.addGuardian()).userId);

  expect(await getRefusalCode(accessToken, school.admin.membershipId)).toBe(
    SOCKET_CLOSE_CODES.membershipEnded,
  );
});

test("a user's twenty-first socket is refused", async () => {
  const { admin } = await server.createSchool();
  await Promise.all(Array.from({ length: 20 }, () => openMemberSocket(server, admin)));
  const accessToken = await server.getAccessToken(admin.userId);

  expect(await getRefusalCode(accessToken, admin.membershipId)).toBe(SOCKET_CLOSE_CODES.tooManySockets);
});

test.each(['', 'text', 'null', '[]', '{"type":"authenticate"}', '{"constructor":1}'])(
  'the malformed message %j closes the socket',
  async (text) => {
    const client = await openSocket(server.url);

    client.socket.send(text);

    expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.malformedMessage);
  },
);

test('a socket closes when its membership ends', async () => {
  const teacher = await (await server.createSchool()).addTeacher();
  const client = await openMemberSocket(server, teacher);

  await endMembership(server, teacher);

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.membershipEnded);
});

test('a socket closes when its session ends', async () => {
  const { admin } = await server.createSchool();
  const client = await openMemberSocket(server, admin);

  await server.db.deleteFrom('sessions').where('userId', '=', admin.userId).execute();

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthenticated);
});

test('an idle socket gets a heartbeat', async () => {
  const client = await openSocketWithFakeInterval();

  vi.advanceTimersByTime(SOCKET_HEARTBEAT_INTERVAL_MS);

  await expect(client.waitForMessage('heartbeat')).resolves.toBe(true);
});

test('a socket that has not answered a ping by the next heartbeat is terminated', async () => {
  const client = await openSocketWithFakeInterval();

  vi.advanceTimersByTime(2 * SOCKET_HEARTBEAT_INTERVAL_MS);

  expect(await client.closeCode).toBe(ABNORMAL_CLOSE_CODE);
});
