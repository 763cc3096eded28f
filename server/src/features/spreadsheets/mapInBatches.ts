import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 200;

/** Like `Array.map`, but yields to the event loop between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(mapItem(item, index));
    if (results.length % BATCH_SIZE === 0) {
      await setImmediate();
    }
  }
  return results;
}
