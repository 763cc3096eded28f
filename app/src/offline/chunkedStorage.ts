import type { KeyValueStorage } from '../platform/platform';

/** AsyncStorage on Android cannot read a value above 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
export const MAX_CHUNK_LENGTH = 500_000;

type ChunkedStorage = Omit<KeyValueStorage, 'getAllKeys'>;

function getChunkKey(key: string, chunkIndex: number): string {
  return chunkIndex === 0 ? key : `${key}:${chunkIndex}`;
}

function splitIntoChunks(text: string): string[] {
  if (text.length <= MAX_CHUNK_LENGTH) {
    return [text];
  }
  const splitsSurrogatePair = /[\udc00-\udfff]/.test(text.charAt(MAX_CHUNK_LENGTH));
  const chunkLength = splitsSurrogatePair ? MAX_CHUNK_LENGTH - 1 : MAX_CHUNK_LENGTH;
  return [text.slice(0, chunkLength), ...splitIntoChunks(text.slice(chunkLength))];
}

/** Stores a long value under several keys. Such a write is not atomic, so this suits only a cache. */
export function createChunkedStorage(storage: KeyValueStorage): ChunkedStorage {
  async function listChunkKeys(key: string): Promise<string[]> {
    const storedKeys = new Set(await storage.getAllKeys());
    const chunkKeys: string[] = [];
    while (storedKeys.has(getChunkKey(key, chunkKeys.length))) {
      chunkKeys.push(getChunkKey(key, chunkKeys.length));
    }
    return chunkKeys;
  }

  async function removeChunks(key: string, firstChunkIndex: number): Promise<void> {
    const chunkKeys = (await listChunkKeys(key)).slice(firstChunkIndex);
    await Promise.all(chunkKeys.map((chunkKey) => storage.removeItem(chunkKey)));
  }

  return {
    async getItem(key): Promise<string | null> {
      const chunks = await Promise.all(
        (await listChunkKeys(key)).map((chunkKey) => storage.getItem(chunkKey)),
      );
      return chunks.length > 0 ? chunks.join('') : null;
    },
    async setItem(key, value): Promise<void> {
      const chunks = splitIntoChunks(value);
      await Promise.all(chunks.map((chunk, index) => storage.setItem(getChunkKey(key, index), chunk)));
      await removeChunks(key, chunks.length);
    },
    removeItem: (key) => removeChunks(key, 0),
  };
}
