import { SOCKET_CLOSE_CODES, SOCKET_HEARTBEAT_INTERVAL_MS, SOCKET_PATH } from '@attendance/contract';
import type {
  ClientSocketMessage,
  Language,
  LiveNotification,
  ServerSocketMessage,
} from '@attendance/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Authenticator } from '../../api/apiClient';

const CONNECT_TIMEOUT_MS = 15_000;
const IDLE_TIMEOUT_MS = 1.5 * SOCKET_HEARTBEAT_INTERVAL_MS;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

interface LiveSocketOptions {
  serverUrl: string;
  authenticator: Authenticator;
  userId: string;
  membershipId: string;
  language: Language;
  onNotifications: (notifications: LiveNotification[]) => void;
  /** Called when server data has changed, or may have while the socket was down. */
  onChange: () => void;
}

/** Keeps an authenticated socket open until the returned function is called. */
export function openLiveSocket(options: LiveSocketOptions): () => void {
  const { serverUrl, authenticator, userId, membershipId, language, onNotifications, onChange } = options;
  let socket: WebSocket | null = null;
  // The retry delay while `socket` is null, and its timeout otherwise.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let mayHaveMissedChanges = false;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeConnection(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
    mayHaveMissedChanges = true;
  }

  function scheduleReconnect(): void {
    closeConnection();
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
    failureCount += 1;
    // Jitter spreads the reconnections after a server restart.
    restartTimer(openConnection, delayMs * (0.5 + Math.random()));
  }

  function sendMessage(message: ClientSocketMessage): void {
    socket?.send(JSON.stringify(message));
  }

  function handleMessage(message: ServerSocketMessage): void {
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    if (message.type === 'ready') {
      if (mayHaveMissedChanges) {
        onChange();
      }
      mayHaveMissedChanges = true;
      failureCount = 0;
    } else if (message.type === 'change') {
      onChange();
    } else if (message.type === 'notifications') {
      onNotifications(message.notifications);
      onChange();
      message.notifications.forEach(({ id }) => sendMessage({ type: 'acknowledge', notificationId: id }));
    }
  }

  function openConnection(): void {
    if (socket || !onlineManager.isOnline()) {
      return;
    }
    const newSocket = new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    let accessToken: string | null = null;
    socket = newSocket;
    restartTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);

    newSocket.onopen = async () => {
      // Without a token, the connect timeout retries.
      accessToken = await authenticator.getAccessToken(userId).catch(() => null);
      if (accessToken && socket === newSocket) {
        sendMessage({ type: 'authenticate', accessToken, membershipId, language });
      }
    };
    newSocket.onmessage = ({ data }) => handleMessage(JSON.parse(String(data)) as ServerSocketMessage);
    newSocket.onclose = ({ code }) => {
      if (code === SOCKET_CLOSE_CODES.unauthenticated && accessToken) {
        authenticator.discardAccessToken(accessToken);
      }
      if (code === SOCKET_CLOSE_CODES.membershipEnded) {
        authenticator.reloadAccount().catch(console.warn);
      }
      scheduleReconnect();
    };
  }

  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) =>
    isOnline ? openConnection() : closeConnection(),
  );
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && openConnection());
  openConnection();
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    closeConnection();
  };
}
