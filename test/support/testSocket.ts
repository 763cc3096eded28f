import { SOCKET_PATH, type ClientSocketMessage, type ServerSocketMessage } from '@attendance/contract';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import type { TestServer } from './testServer';

const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

/** Opens an unauthenticated socket that records its messages and closes with the test. */
export async function openSocket(serverUrl: string) {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH);
  const messages: ServerSocketMessage[] = [];
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  const listNotifications = () =>
    messages.flatMap((message) => (message.type === 'notifications' ? message.notifications : []));
  const listTopics = () => messages.flatMap((message) => (message.type === 'change' ? [message.topic] : []));

  return {
    socket,
    messages,
    closeCode,
    listNotifications,
    listTopics,
    sendMessage: (message: ClientSocketMessage) => socket.send(JSON.stringify(message)),
    waitForMessage: (type: ServerSocketMessage['type']) =>
      vi.waitUntil(() => messages.some((message) => message.type === type), WAIT_OPTIONS),
    waitForNotification: () => vi.waitUntil(() => listNotifications()[0], WAIT_OPTIONS),
  };
}

/** Opens a socket as `member` and resolves after its catch-up. */
export async function openMemberSocket(
  server: TestServer,
  { userId, membershipId }: { userId: string; membershipId: string },
  serverUrl = server.url,
) {
  const client = await openSocket(serverUrl);
  const accessToken = await server.getAccessToken(userId);
  client.sendMessage({ type: 'authenticate', accessToken, membershipId, language: 'en' });
  await client.waitForMessage('ready');
  return client;
}
