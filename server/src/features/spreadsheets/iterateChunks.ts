import { setImmediate } from 'node:timers/promises';

const CHUNK_BYTE_COUNT = 2 * 1024;

/** Yields to the event loop between chunks, so that their consumer does not block other requests. */
export async function* iterateChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    yield bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await setImmediate();
  }
}
