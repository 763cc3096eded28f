import {
  SOCKET_CLOSE_CODES,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  socketAcknowledgementInput,
  socketAuthenticationInput,
  type ErrorCode,
} from '@attendance/contract';
import type { WebSocket } from '@fastify/websocket';
import type { Schema } from 'yup';
import { ApiError } from '../../../core/errors';
import type { Services } from '../../../core/services';
import type { EventDispatcher } from './EventDispatcher';
import { authenticateSocket } from './socketAccess';
import { Subscriber } from './Subscriber';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

const CLOSE_CODES_BY_ERROR: Partial<Record<ErrorCode, number>> = {
  malformed_request: SOCKET_CLOSE_CODES.malformedMessage,
  unauthenticated: SOCKET_CLOSE_CODES.unauthenticated,
  membership_ended: SOCKET_CLOSE_CODES.membershipEnded,
  rate_limited: SOCKET_CLOSE_CODES.tooManySockets,
};

function parseMessage<Message>(schema: Schema<Message>, text: string): Message {
  try {
    return schema.validateSync(JSON.parse(text), { strict: true });
  } catch {
    throw new ApiError('malformed_request', 'The socket message does not match its schema');
  }
}

/** The ping detects a dead client. The message lets the client, which cannot see pings, detect a dead server. */
function startHeartbeat(subscriber: Subscriber): void {
  const { socket } = subscriber;
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
    subscriber.sendMessage({ type: 'heartbeat' });
  }, SOCKET_HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}

export function handleSocket(socket: WebSocket, services: Services, dispatcher: EventDispatcher): void {
  function closeWithError(error: unknown): void {
    const closeCode = error instanceof ApiError ? CLOSE_CODES_BY_ERROR[error.code] : undefined;
    if (!closeCode) {
      services.logger.warn({ err: error }, 'Socket failed');
    }
    socket.close(closeCode ?? INTERNAL_ERROR_CLOSE_CODE);
  }

  function handleAcknowledgement(subscriber: Subscriber, text: string): void {
    try {
      const { notificationId } = parseMessage(socketAcknowledgementInput, text);
      if (subscriber.hasReceived(notificationId)) {
        dispatcher.acknowledgements.add([notificationId]);
      }
    } catch (error) {
      closeWithError(error);
    }
  }

  async function handleAuthentication(text: string): Promise<void> {
    const identity = await authenticateSocket(services, parseMessage(socketAuthenticationInput, text));
    if (socket.readyState === socket.OPEN) {
      const subscriber = new Subscriber(socket, identity);
      socket.on('message', (data) => handleAcknowledgement(subscriber, String(data)));
      startHeartbeat(subscriber);
      await dispatcher.addSubscriber(subscriber);
    }
  }

  const authenticationTimer = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(authenticationTimer));
  socket.once('message', (data) => {
    clearTimeout(authenticationTimer);
    handleAuthentication(String(data)).catch(closeWithError);
  });
}
