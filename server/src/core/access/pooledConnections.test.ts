import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { runAsMember, type MemberScope } from './memberScope';

const POOL_SIZE = 2;
const UNSCOPED_POOL = Array(POOL_SIZE).fill({ schoolId: null, hasSessionRole: true });

const server = await startTestServer({ DATABASE_POOL_SIZE: String(POOL_SIZE) });

async function runAsAdmin(action: (scope: MemberScope) => Promise<unknown>) {
  const { userId, membershipId } = (await server.createSchool()).admin;
  const credentials = {
    accessToken: await server.getAccessToken(userId),
    membershipId,
    previewGuardianId: null,
  };
  return runAsMember(server.services, credentials, { isReadOnly: false }, action);
}

async function listConnectionScopes() {
  const clients = await Promise.all(Array.from({ length: POOL_SIZE }, () => server.services.pool.connect()));
  const query = 'select current_school_id() as "schoolId", current_user = session_user as "hasSessionRole"';
  const results = await Promise.all(
    clients.map((client) => client.query(query).finally(() => client.release())),
  );
  return results.map(({ rows }) => rows[0]);
}

test('a connection cut during a request leaves the pool usable and unscoped', async () => {
  const request = runAsAdmin(({ db }) =>
    sql`set local role none; select pg_terminate_backend(pg_backend_pid())`.execute(db),
  );

  await expect(request).rejects.toThrow();

  expect(await listConnectionScopes()).toEqual(UNSCOPED_POOL);
});

test('a statement that follows an early rejection does not run', async () => {
  let lateQuery: Promise<unknown> | undefined;
  const request = runAsAdmin(({ db }) => {
    const schoolQuery = db.selectFrom('schools').select('id');
    lateQuery = schoolQuery.execute().then(() => schoolQuery.execute());
    return Promise.all([lateQuery, Promise.reject(new Error('Early rejection'))]);
  });

  await expect(request).rejects.toThrow('Early rejection');

  await expect(lateQuery).rejects.toThrow();
});

test('a connection released inside a scoped transaction is not reused', async () => {
  const { record } = await server.createSchool();

  await server.db
    .connection()
    .execute((db) => sql`begin; select enter_school_scope(${sql.lit(record.id)})`.execute(db));

  expect(await listConnectionScopes()).toEqual(UNSCOPED_POOL);
});
