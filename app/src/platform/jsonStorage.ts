import type { KeyValueStorage } from './platform';

export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
