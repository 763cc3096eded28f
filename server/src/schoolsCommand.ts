import { systemClock } from './core/clock';
import { createDatabase } from './core/db/database';
import { createPool } from './core/db/pool';
import { runSchoolsCommand, UsageError } from './features/trial';

const databaseUrl = process.env.DATABASE_URL ?? '';
if (!URL.canParse(databaseUrl)) {
  console.error('DATABASE_URL is required: the address of PostgreSQL, such as postgres://user@host/database');
  process.exit(2);
}

const pool = createPool(databaseUrl, 1, (error) => process.emitWarning(error));
try {
  console.log(await runSchoolsCommand(createDatabase(pool), systemClock.now(), process.argv.slice(2)));
} catch (error) {
  // A refused connection to a host with several addresses has a code but an empty message.
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(error instanceof UsageError ? message : `The database query failed: ${message || code}`);
  process.exitCode = error instanceof UsageError ? 2 : 1;
} finally {
  await pool.end();
}
