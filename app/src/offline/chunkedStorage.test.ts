import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../../test/support/memoryPlatform';
import { createChunkedStorage, MAX_CHUNK_LENGTH } from './chunkedStorage';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const LONG_VALUE = '€'.repeat(3 * MAX_CHUNK_LENGTH);

async function storeValue(value: string) {
  const deviceStorage = createMemoryStorage();
  const storage = createChunkedStorage(deviceStorage);
  await storage.setItem('queries', value);
  const readRows = async () =>
    Promise.all((await deviceStorage.getAllKeys()).map(async (key) => (await deviceStorage.getItem(key))!));
  return { storage, readRows };
}

test('a long value is read back whole', async () => {
  const { storage } = await storeValue(LONG_VALUE);

  expect(await storage.getItem('queries')).toBe(LONG_VALUE);
});

test('no row exceeds the size that Android can read', async () => {
  const { readRows } = await storeValue(LONG_VALUE);

  const byteCounts = (await readRows()).map((row) => Buffer.byteLength(row));

  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('a surrogate pair stays in one row', async () => {
  const { readRows } = await storeValue(`${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🩰`);

  expect((await readRows()).at(-1)).toBe('🩰');
});

test('a shorter value replaces every row of a longer one', async () => {
  const { storage, readRows } = await storeValue(LONG_VALUE);

  await storage.setItem('queries', 'short');

  expect(await readRows()).toEqual(['short']);
});

test('removing a value deletes all its rows', async () => {
  const { storage, readRows } = await storeValue(LONG_VALUE);

  await storage.removeItem('queries');

  expect(await readRows()).toEqual([]);
});
