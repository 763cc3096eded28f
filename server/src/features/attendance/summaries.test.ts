import { MARK_STATUSES } from '@attendance/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { createAttendanceScenario } from '../../../../test/support/attendanceScenario';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

type Scenario = Awaited<ReturnType<typeof createAttendanceScenario>>;

function storeRecord({ teacher }: Scenario, classId: string, childId: string, status: string) {
  const [storedStatus, source] = status === 'reported' ? ['excused', 'guardian'] : [status, 'teacher'];
  return sql`
    insert into attendance (class_id, child_id, status, source, marked_by, marked_at)
    values (${classId}, ${childId}, ${storedStatus}, ${source}, ${teacher.membershipId}, now())
    on conflict (class_id, child_id) do update set status = excluded.status, source = excluded.source`;
}

function readCountedRecords({ school }: Scenario) {
  return school.runInScope(async ({ db, now }) => {
    const records = await sql`
      select class_id, group_id, date, child_id, is_attended from counted_attendance(${now})
      order by class_id, child_id`.execute(db);
    const summaries = await sql`
      select class_id, group_id, date, child_id, child_id = any(attended_child_ids) as is_attended
      from counted_class_attendance(${now}), unnest(attended_child_ids || missed_child_ids) child_id
      order by class_id, child_id`.execute(db);
    return { fromRecords: records.rows, fromSummaries: summaries.rows };
  });
}

test('the summaries count the same records as the table after any change', async () => {
  const scenario = await createAttendanceScenario(server);
  const slot = await scenario.addSlot({ childCount: 3 });
  server.clock.setWarsawTime('2027-01-20', '12:00');
  const classId = fc.constantFrom(scenario.classId, slot.id);
  const childId = fc.constantFrom(...slot.children.map(({ id }) => id));
  const status = fc.constantFrom(...MARK_STATUSES, 'makeup', 'reported');
  const change = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.tuple(classId, childId, status).map((args) => storeRecord(scenario, ...args)),
    },
    childId.map((id) => sql`delete from attendance where child_id = ${id}`),
    fc
      .tuple(classId, fc.constantFrom('scheduled', 'changed', 'cancelled'))
      .map(([id, value]) => sql`update classes set status = ${value} where id = ${id}`),
    fc.tuple(classId, fc.constantFrom('2027-01-18', '2027-01-22')).map(
      ([id, date]) => sql`
        update classes set date = ${date}, starts_at = ${`${date}T16:00Z`}, ends_at = ${`${date}T17:00Z`}
        where id = ${id}`,
    ),
  );

  for (const statement of fc.sample(change, { seed: 1, numRuns: 100 })) {
    await scenario.school.runInScope(({ db }) => statement.execute(db));

    const { fromRecords, fromSummaries } = await readCountedRecords(scenario);
    expect(fromSummaries).toEqual(fromRecords);
  }
});

test('a summary holds the records of two overlapping transactions', async () => {
  const scenario = await createAttendanceScenario(server);
  const { school, classId, childId } = scenario;
  const sibling = await scenario.addFamily();
  const isLockAwaited = async () => {
    const { rows } = await sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
      server.db,
    );
    return rows.length > 0;
  };

  let secondWrite;
  await school.runInScope(async ({ db }) => {
    await storeRecord(scenario, classId, childId, 'present').execute(db);
    secondWrite = school.runInScope((scope) =>
      storeRecord(scenario, classId, sibling.childId, 'present').execute(scope.db),
    );
    await vi.waitUntil(isLockAwaited, { timeout: 10_000 });
  });
  await secondWrite;

  expect((await readCountedRecords(scenario)).fromSummaries).toHaveLength(2);
});
