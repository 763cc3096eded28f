import { MINUTE_MS } from '@attendance/contract';
import { execFile } from 'node:child_process';
import { extname } from 'node:path';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { buildWorkbook } from './buildWorkbook';
import type { OutputSheet } from './outputSheet';

const MAX_IN_PROCESS_CELL_COUNT = 1000;
const PROCESS_TIMEOUT_MS = 2 * MINUTE_MS;
// The entry point is a sibling of this module both in the source tree and in the build.
const PROCESS_PATH = fileURLToPath(new URL(`workbookProcess${extname(import.meta.url)}`, import.meta.url));

let previousProcess: Promise<unknown> = Promise.resolve();

async function runWorkbookProcess(sheet: OutputSheet): Promise<Buffer> {
  const execution = promisify(execFile)(process.execPath, [...process.execArgv, PROCESS_PATH], {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: PROCESS_TIMEOUT_MS,
  });
  const input = pipeline(Readable.from(JSON.stringify(sheet)), execution.child.stdin as Writable);
  const [{ stdout }] = await Promise.all([execution, input]);
  return stdout;
}

/** Builds a large workbook in a child process. The processes run one at a time, which bounds memory. */
export function writeWorkbook(sheet: OutputSheet): Promise<Buffer> {
  if (sheet.rows.length * sheet.columns.length <= MAX_IN_PROCESS_CELL_COUNT) {
    return buildWorkbook(sheet);
  }
  const workbook = previousProcess.then(() => runWorkbookProcess(sheet));
  previousProcess = Promise.allSettled([workbook]).then(() => undefined);
  return workbook;
}
