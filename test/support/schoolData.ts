import { sql } from 'kysely';
import type { SchoolFixture } from '../../dev/fixtures/SchoolFixture';

let tableNames: string[] | undefined;

/** Returns a digest of every row that belongs to the school, in every table. */
export async function hashSchoolData({ id, services: { unscopedDb } }: SchoolFixture) {
  tableNames ??= (await unscopedDb.introspection.getTables())
    .filter((table) => !table.isView && table.columns.some((column) => column.name === 'school_id'))
    .map((table) => table.name);
  const selections = tableNames.map(
    (name) => sql`select t::text from ${sql.table(name)} t where school_id = (select id from school)`,
  );
  const { rows } = await sql<{ hash: string }>`
    with school as (select * from schools where id = ${id})
    select md5(string_agg(content, ',' order by content)) as hash
    from (select school::text as content from school union all ${sql.join(selections, sql` union all `)}) contents`.execute(
    unscopedDb,
  );
  return rows[0]!.hash;
}
