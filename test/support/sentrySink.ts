import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** Starts a server that records the envelopes that a Sentry SDK sends to `dsn`. */
export async function startSentrySink() {
  const envelopes: string[] = [];
  const server = createServer(async (request, response) => {
    envelopes.push(await text(request));
    response.writeHead(200, { 'access-control-allow-origin': '*', connection: 'close' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    dsn: `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1`,
    envelopes,
    close: () => void server.close(),
  };
}
