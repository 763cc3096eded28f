import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { SheetData } from 'read-excel-file/node';

const MAX_HEAP_MEGABYTES = 256;
const TIMEOUT_MS = 60_000;
const PARSER_PATH = createRequire(import.meta.url).resolve('read-excel-file/node');

// Inline, because Node 20 cannot start a worker from a TypeScript file.
const WORKER_SOURCE = `
  const { parentPort, workerData: { parserPath, archive, sheetNumber } } = require('node:worker_threads');
  require(parserPath).readSheet(Buffer.from(archive), sheetNumber).then((rows) => parentPort.postMessage(rows));`;

/** The parser is synchronous: on the main thread, 20,000 rows would block other requests for 500 ms. */
export async function readSheetInWorker(archive: Uint8Array, sheetIndex: number): Promise<SheetData> {
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { parserPath: PARSER_PATH, archive, sheetNumber: sheetIndex + 1 },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  try {
    const [rows] = await once(worker, 'message', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return rows as SheetData;
  } finally {
    await worker.terminate();
  }
}
