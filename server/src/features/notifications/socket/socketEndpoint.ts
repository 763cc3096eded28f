import { SOCKET_PATH } from '@attendance/contract';
import fastifyWebsocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../../core/services';
import { EventDispatcher } from './EventDispatcher';
import { startEventListener } from './eventListener';
import { handleSocket } from './socketProtocol';

const SOCKET_OPTIONS = {
  maxPayload: 1024,
  // With the default of 30 s, a suspended phone that ignores the closing handshake would block shutdown.
  closeTimeout: 2000,
};

export async function registerSocketEndpoint(app: FastifyInstance, services: Services): Promise<void> {
  const dispatcher = new EventDispatcher(services);
  await app.register(fastifyWebsocket, {
    options: SOCKET_OPTIONS,
    // An oversized frame or a reset connection is the client's fault, so it is not logged.
    errorHandler: (_error, socket) => socket.terminate(),
  });
  app.get(SOCKET_PATH, { websocket: true }, (socket) => handleSocket(socket, services, dispatcher));

  const stopEventListener = await startEventListener(services, dispatcher);
  app.addHook('onClose', async () => {
    await stopEventListener();
    await dispatcher.acknowledgements.flush();
  });
}
