import { userInfo } from 'node:os';
import pg from 'pg';

const { builtins } = pg.types;

// With the defaults, the planner prefers sequential scans and parallel workers for short queries.
const SESSION_OPTIONS =
  '-c random_page_cost=1.1 -c jit=off -c max_parallel_workers_per_gather=0 -c timezone=UTC';

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, (value) => value);
typeParsers.setTypeParser(builtins.TIME, (value) => value.slice(0, 5));
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);

/** Defaults the user to the operating system's user name, as psql does. */
export function resolveDatabaseUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return url.href;
}

export function createPool(databaseUrl: string, size: number, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString: resolveDatabaseUrl(databaseUrl),
    max: size,
    connectionTimeoutMillis: 20_000,
    idleTimeoutMillis: 300_000,
    options: SESSION_OPTIONS,
    types: typeParsers,
  });
  pool.on('error', onError);
  // A checked-out client without a listener would crash the process when its connection drops.
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}
