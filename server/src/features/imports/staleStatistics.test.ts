import { familyImportInput } from '@attendance/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { buildFamilyCsv, generateFamilyRows } from '../../../../dev/fixtures/familyFile';
import { startTestServer } from '../../../../test/support/testServer';
import type { SchoolScope } from '../../core/access/schoolScope';
import { importFamilies } from './importFamilies';

const CHILD_COUNT = 1000;
const MAX_ROWS_READ_PER_CHILD = 100;

const server = await startTestServer();

function importChildren(scope: SchoolScope, childCount: number) {
  return importFamilies(scope, buildFamilyCsv(generateFamilyRows(childCount)), familyImportInput.cast({}));
}

test('an import reads a linear number of rows when statistics and plans date from tiny tables', async () => {
  await (await server.createSchool()).runInScope((scope) => importChildren(scope, 4));
  await sql`analyze`.execute(server.db);
  const school = await server.createSchool();

  const { rows } = await school.runInScope(async (scope) => {
    await importChildren(scope, 10);
    await importChildren(scope, CHILD_COUNT);
    return sql<{ readCount: number }>`
      select sum(seq_tup_read + idx_tup_fetch) as read_count from pg_stat_xact_user_tables`.execute(scope.db);
  });

  expect(rows[0]?.readCount).toBeLessThan(CHILD_COUNT * MAX_ROWS_READ_PER_CHILD);
});
