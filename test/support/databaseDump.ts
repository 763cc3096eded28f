import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { TestServer } from './testServer';

const MAX_DUMP_BYTES = 100 * 1024 * 1024;

/** Runs pg_dump and returns the `values` that it holds, as text in any letter case or as bytes. */
export async function findValuesInDump({ services }: TestServer, values: (string | Buffer)[]) {
  const { stdout } = await promisify(execFile)('pg_dump', ['--dbname', services.settings.databaseUrl], {
    maxBuffer: MAX_DUMP_BYTES,
  });
  const dump = stdout.toLowerCase();
  return values.filter(
    (value) =>
      dump.includes(value.toString().toLowerCase()) || dump.includes(Buffer.from(value).toString('hex')),
  );
}
