import { Cli } from 'kysely-codegen';
import { resolveDatabaseUrl } from '../server/src/core/db/pool';
import { createTemporaryDatabase } from './database';

const database = await createTemporaryDatabase();
try {
  await new Cli().generate({
    url: resolveDatabaseUrl(database.url),
    dialect: 'postgres',
    outFile: 'server/src/core/db/schema.generated.ts',
    includePattern: 'public.*',
    camelCase: true,
    // These match the type parsers of the connection pool.
    typeMapping: { date: 'string', int8: 'number', numeric: 'number', timestamptz: 'Date' },
    verify: process.argv.includes('--verify'),
  });
} finally {
  await database.drop();
}
