import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

test('every table that the scoped role can read has row-level security', async () => {
  const { rows } = await sql`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and not relrowsecurity
      and has_table_privilege('pg_database_owner', oid, 'select')`.execute(server.db);

  expect(rows).toEqual([]);
});

test('every table with a school_id column has the school isolation policy', async () => {
  const { rows } = await sql`
    select c.relname from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attname = 'school_id'
    where c.relkind = 'r'
      and not exists (select from pg_policy where polrelid = c.oid and polname = 'school_isolation')`.execute(
    server.db,
  );

  expect(rows).toEqual([]);
});

test('every foreign key between school tables includes school_id', async () => {
  const { rows } = await sql`
    select k.conname from pg_constraint k
    join pg_attribute source on source.attrelid = k.conrelid and source.attname = 'school_id'
    join pg_attribute target on target.attrelid = k.confrelid and target.attname = 'school_id'
    where k.contype = 'f' and not (source.attnum = any(k.conkey) and target.attnum = any(k.confkey))`.execute(
    server.db,
  );

  expect(rows).toEqual([]);
});

test('every view runs with the privileges of its caller', async () => {
  const { rows } = await sql`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'v'
      and not coalesce('security_invoker=true' = any(reloptions), false)`.execute(server.db);

  expect(rows).toEqual([]);
});

test('a scoped query without a school filter returns only its own school', async () => {
  const school = await server.createSchool();
  await server.createSchool();

  const rooms = await school.runInScope(({ db }) => db.selectFrom('rooms').select('id').execute());
  const users = await school.runInScope(({ db }) => db.selectFrom('users').select('id').execute());

  expect(rooms).toEqual([{ id: school.roomId }]);
  expect(users).toEqual([{ id: school.admin.userId }]);
});

test.each(['userPasswords', 'sessions', 'accessTokens', 'refreshTokens', 'passwordResets'] as const)(
  'a scoped transaction cannot read %s',
  async (table) => {
    const school = await server.createSchool();

    await expect(school.runInScope(({ db }) => db.selectFrom(table).selectAll().execute())).rejects.toThrow(
      'permission denied',
    );
  },
);
