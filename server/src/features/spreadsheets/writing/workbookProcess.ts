// The entry point of a child process: it reads an OutputSheet as JSON and prints an .xlsx file.
import { json } from 'node:stream/consumers';
import { buildWorkbook } from './buildWorkbook';
import type { OutputSheet } from './outputSheet';

const sheet = (await json(process.stdin)) as OutputSheet;
process.stdout.write(await buildWorkbook(sheet));
