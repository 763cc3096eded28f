import type { KeyValueStorage, RefreshTokenStore } from '../../app/src/platform/platform';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createMemoryTokenStore(): RefreshTokenStore {
  let storedToken: string | null = null;
  return {
    transport: 'body',
    read: async () => storedToken,
    write: async (token) => void (storedToken = token),
  };
}
