import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { runAsMember, type MemberScope } from '../access/memberScope';
import { definePrecompiledQuery } from './precompiledQuery';

const server = await startTestServer();

function compileEcho({ db, school, member, now, today }: MemberScope, text: string) {
  return sql`select ${school.id} as school_id, ${member.id} as membership_id, ${member.userId} as user_id,
    ${member.guardianId} as guardian_id, ${now}::timestamptz as now, ${today} as today, ${text} as text`.compile(
    db,
  );
}

async function runAsNewGuardian(query: (scope: MemberScope, text: string) => Promise<unknown[]>, text = '') {
  const school = await server.createSchool();
  const { userId, membershipId, guardianId } = await school.addGuardian();
  const credentials = {
    accessToken: await server.getAccessToken(userId),
    membershipId,
    previewGuardianId: null,
  };
  const [row] = await runAsMember(server.services, credentials, { isReadOnly: true }, (scope) =>
    query(scope, text),
  );
  return { row, ids: { schoolId: school.id, userId, membershipId, guardianId } };
}

test('members with the same role share one compilation', async () => {
  const compileQuery = vi.fn(compileEcho);
  const query = definePrecompiledQuery(compileQuery);

  await runAsNewGuardian(query);
  await runAsNewGuardian(query);

  expect(compileQuery).toHaveBeenCalledOnce();
});

test("a cached query runs with the current request's values", async () => {
  const query = definePrecompiledQuery(compileEcho);
  await runAsNewGuardian(query, 'first');
  server.clock.advanceBy(1000);

  const { row, ids } = await runAsNewGuardian(query, 'second');

  expect(row).toMatchObject({ ...ids, now: server.clock.now(), text: 'second' });
});

test('a query is compiled again on the next day', async () => {
  const query = definePrecompiledQuery(compileEcho);
  await runAsNewGuardian(query);
  server.clock.setWarsawTime('2027-01-08', '00:00');

  expect((await runAsNewGuardian(query)).row).toMatchObject({ today: '2027-01-08' });
});

test('a builder that computes with a per-request value fails', async () => {
  const query = definePrecompiledQuery((scope) => compileEcho(scope, `user ${scope.member.userId}`));

  await expect(runAsNewGuardian(query)).rejects.toThrow(TypeError);
});
