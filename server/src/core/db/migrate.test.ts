import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createEmptyDatabase } from '../../../../dev/database';
import { SchoolFixture } from '../../../../dev/fixtures/SchoolFixture';
import { createTestClient } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';
import { MIGRATIONS_DIRECTORY } from '../../paths';
import { createServer } from '../../server';
import { enqueueMail } from '../mail/enqueueMail';
import { migrateDatabase } from './migrate';

const { db, services } = await startTestServer();
const { rows: privilegedRoles } =
  await sql`select from pg_roles where rolname = current_user and rolsuper`.execute(db);

// Creating the unprivileged role itself takes a superuser.
test.runIf(privilegedRoles.length > 0)(
  'a database owner without any other privilege can migrate and serve',
  async ({ onTestFinished }) => {
    const database = await createEmptyDatabase();
    const name = sql.id(database.name);
    await sql`create role ${name} login password 'password'; alter database ${name} owner to ${name}`.execute(
      db,
    );
    const databaseUrl = Object.assign(new URL(database.url), {
      username: database.name,
      password: 'password',
    }).href;
    await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);
    const server = await createServer({
      clock: services.clock,
      settings: { ...services.settings, databaseUrl },
    });
    onTestFinished(async () => {
      await server.close();
      await database.drop();
      await sql`drop role ${name}`.execute(db);
    });
    const school = await SchoolFixture.create(server.services);
    await SchoolFixture.create(server.services);

    await school.runInScope((scope) =>
      enqueueMail(scope, [{ to: 'anna@example.com', subject: 'Test', text: 'Test' }]),
    );

    expect(await createTestClient(server).call(school.admin, 'listLocations')).toMatchObject([
      { id: school.locationId },
    ]);
  },
);
