import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { lockSchool } from '../../server/src/core/db/lockSchool';
import { createAttendanceScenario } from '../support/attendanceScenario';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test('attendance is saved while another transaction holds the school lock', async () => {
  const { school, buildMark, saveMarks } = await createAttendanceScenario(server);
  server.clock.setWarsawTime('2027-01-19', '17:05');

  const outcomes = await school.runInScope(async (scope) => {
    await lockSchool(scope);
    return saveMarks([buildMark('present')]);
  });

  expect(outcomes).toEqual(['accepted']);
});

test('both transactions of a deadlock complete', async () => {
  const school = await server.createSchool();
  const heldKeys = new Set<number>();
  const lockKeys = (firstKey: number, secondKey: number) =>
    school.runInScope(async ({ db }) => {
      await sql`select pg_advisory_xact_lock(${firstKey})`.execute(db);
      heldKeys.add(firstKey);
      await vi.waitUntil(() => heldKeys.has(secondKey), { timeout: 10_000 });
      await sql`select pg_advisory_xact_lock(${secondKey})`.execute(db);
      return 'completed';
    });

  expect(await Promise.all([lockKeys(1, 2), lockKeys(2, 1)])).toEqual(['completed', 'completed']);
});
