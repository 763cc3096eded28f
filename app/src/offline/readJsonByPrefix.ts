import { readJson } from '../platform/jsonStorage';
import type { KeyValueStorage } from '../platform/platform';

/** Reads every value whose key starts with `prefix`. A corrupt value is skipped, so that it hides no other. */
export async function readJsonByPrefix<Value>(storage: KeyValueStorage, prefix: string): Promise<Value[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const results = await Promise.allSettled(keys.map((key) => readJson<Value>(storage, key)));
  return results.flatMap((result) => {
    if (result.status === 'rejected' && !(result.reason instanceof SyntaxError)) {
      throw result.reason;
    }
    return result.status === 'fulfilled' && result.value !== null ? [result.value] : [];
  });
}
