import { TABLE_LIMITS } from '@attendance/contract';
import { Unzip, UnzipInflate } from 'fflate';
import { iterateChunks } from '../iterateChunks';
import { createWorkbookLimitError } from '../limits';

const MAX_UNZIPPED_BYTES = TABLE_LIMITS.unzippedMegabytes * 1024 * 1024;
const MAX_PART_COUNT = 1000;

/** Returns the XML parts by path. It counts inflated bytes, because declared sizes can be false. */
export async function unzipXmlParts(bytes: Buffer): Promise<Map<string, Buffer>> {
  const parts = new Map<string, Buffer>();
  let unzippedByteCount = 0;
  const unzip = new Unzip((entry) => {
    if (!/^xl\/.+\.(xml|rels)$/.test(entry.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal): void => {
      if (error) {
        throw error;
      }
      unzippedByteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) {
        parts.set(entry.name, Buffer.concat(chunks.splice(0)));
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for await (const chunk of iterateChunks(bytes)) {
    unzip.push(chunk);
    if (unzippedByteCount > MAX_UNZIPPED_BYTES || parts.size > MAX_PART_COUNT) {
      throw createWorkbookLimitError();
    }
  }
  unzip.push(new Uint8Array(), true);
  return parts;
}
