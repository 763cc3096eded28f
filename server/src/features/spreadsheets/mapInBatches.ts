import { setImmediate } from 'node:timers/promises';

const BATCH_DURATION_MS = 5;

/** Like `Array.map`, but yields to the event loop between short batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let batchStartMs = performance.now();
  for (const [index, item] of items.entries()) {
    results.push(mapItem(item, index));
    if (performance.now() - batchStartMs > BATCH_DURATION_MS) {
      await setImmediate();
      batchStartMs = performance.now();
    }
  }
  return results;
}
