import {
  SOCKET_CLOSE_CODES,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  type ServerSocketMessage,
} from '@attendance/contract';
import { onlineManager } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openLiveSocket } from './liveSocket';

const MAX_FIRST_RETRY_DELAY_MS = 1500;

/** Opens a live socket on a fake WebSocket and completes its handshake. */
async function startClient() {
  const sockets: FakeWebSocket[] = [];

  class FakeWebSocket {
    readonly url: string;
    readonly sentMessages: unknown[] = [];
    onopen?: () => Promise<void>;
    onmessage?: (event: { data: string }) => void;
    onclose?: (event: { code: number }) => void;
    close = vi.fn();

    constructor(url: string) {
      this.url = url;
      sockets.push(this);
    }

    send(text: string) {
      this.sentMessages.push(JSON.parse(text));
    }

    receiveMessage(message: ServerSocketMessage) {
      this.onmessage?.({ data: JSON.stringify(message) });
    }

    async completeHandshake() {
      await this.onopen?.();
      this.receiveMessage({ type: 'ready' });
    }
  }

  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeWebSocket);
  const onChange = vi.fn();
  const authenticator = {
    getAccessToken: async () => 'access-token',
    discardAccessToken: vi.fn(),
    reloadAccount: vi.fn(async () => undefined),
  };
  const stopClient = openLiveSocket({
    serverUrl: 'https://school.example.com',
    authenticator,
    userId: 'user',
    membershipId: 'membership',
    language: 'pl',
    onNotifications: vi.fn(),
    onChange,
  });
  onTestFinished(() => {
    stopClient();
    vi.unstubAllGlobals();
    vi.useRealTimers();
  });
  await sockets[0]!.completeHandshake();
  return { sockets, socket: sockets[0]!, authenticator, onChange, stopClient };
}

test('the token is sent in a message, not in the URL', async () => {
  const { socket } = await startClient();

  expect(socket.url).toBe('wss://school.example.com/api/socket');
  expect(socket.sentMessages).toMatchObject([{ type: 'authenticate', accessToken: 'access-token' }]);
});

test('a dropped socket reconnects and refetches once', async () => {
  const { sockets, socket, onChange } = await startClient();

  socket.onclose?.({ code: 1006 });
  vi.advanceTimersByTime(MAX_FIRST_RETRY_DELAY_MS);
  await sockets[1]!.completeHandshake();

  expect(onChange).toHaveBeenCalledOnce();
});

test('a socket that misses a heartbeat is replaced', async () => {
  const { sockets } = await startClient();

  vi.advanceTimersByTime(2 * SOCKET_HEARTBEAT_INTERVAL_MS);

  expect(sockets).toHaveLength(2);
});

test('a heartbeat keeps the socket open', async () => {
  const { socket } = await startClient();

  vi.advanceTimersByTime(SOCKET_HEARTBEAT_INTERVAL_MS);
  socket.receiveMessage({ type: 'heartbeat' });
  vi.advanceTimersByTime(SOCKET_HEARTBEAT_INTERVAL_MS);

  expect(socket.close).not.toHaveBeenCalled();
});

test('coming back online reconnects without a delay', async () => {
  const { sockets } = await startClient();

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(sockets).toHaveLength(2);
});

test('a refused token is discarded', async () => {
  const { socket, authenticator } = await startClient();

  socket.onclose?.({ code: SOCKET_CLOSE_CODES.unauthenticated });

  expect(authenticator.discardAccessToken).toHaveBeenCalledWith('access-token');
});

test('an ended membership reloads the account', async () => {
  const { socket, authenticator } = await startClient();

  socket.onclose?.({ code: SOCKET_CLOSE_CODES.membershipEnded });

  expect(authenticator.reloadAccount).toHaveBeenCalledOnce();
});

test('a stopped client does not reconnect', async () => {
  const { sockets, stopClient } = await startClient();

  stopClient();
  vi.runAllTimers();

  expect(sockets).toHaveLength(1);
});
