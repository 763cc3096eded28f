import { DAY_MS, type ApiArgs, type Mark, type MarkOutcome } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { MemberScope } from '../../core/access/memberScope';
import { canAccessClass } from '../../core/access/objectRules';
import { definePrecompiledQuery } from '../../core/db/precompiledQuery';
import { requireFound } from '../../core/errors';
import { defineSweep } from '../../core/jobs/job';
import { applyMarksToMakeups, type StoredMark } from '../makeups';
import { publishChange } from '../notifications';

const BATCH_RETENTION_MS = 180 * DAY_MS;

type Batch = ApiArgs<'markAttendanceBulk'>;

interface InsertedBatch {
  outcomes: MarkOutcome[];
  /** The stored marks that spend, cancel or restore a make-up. */
  makeupMarks: StoredMark[] | null;
}

/** The subquery hides the length of `classIds`. Knowing it, PostgreSQL would plan every execution anew. */
function isAnyClassId(column: string, classIds: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any((select ${classIds}::uuid[])::uuid[])`;
}

const lockClasses = definePrecompiledQuery((scope, classIds: string[]) =>
  scope.db
    .selectFrom('classes')
    .select('id')
    .where(isAnyClassId('id', classIds))
    .where(canAccessClass(scope))
    .orderBy('id')
    .forNoKeyUpdate()
    .compile(),
);

/** Locks the classes of `marks` that the member can access, and returns their ids. Throws 404 for none. */
export async function lockMarkedClasses(scope: MemberScope, marks: Mark[]): Promise<string[]> {
  const classes = await lockClasses(scope, [...new Set(marks.map(({ classId }) => classId))]);
  requireFound(classes[0], 'Class');
  return classes.map(({ id }) => id);
}

/** Checks and stores a batch in one statement. Returns no row when `batchId` is already stored. */
const insertBatch = definePrecompiledQuery(
  ({ db, member, now, today }, batchId: string, marksJson: string, classIds: string[]) =>
    sql<InsertedBatch>`
    with roster as materialized (
      select * from class_rosters where ${isAnyClassId('classId', classIds)}
    ), checked_marks as (
      select m.ordinality as index, m."classId" as class_id, m."childId" as child_id,
        m."isAllPresent" as is_all_present, least(m."markedAt", ${now}) as marked_at,
        case when m.status = 'present' and r.is_guest then 'makeup' else m.status end as status,
        case
          when c.id is null then 'class_not_found'
          when c.status = 'cancelled' then 'class_cancelled'
          when c.date > ${today} then 'class_in_future'
          when r.child_id is null then 'not_on_roster'
          else 'accepted'
        end as outcome
      from rows from (json_to_recordset(${marksJson}) as (
        "classId" uuid, "childId" uuid, status attendance_status, "markedAt" timestamptz, "isAllPresent" boolean
      )) with ordinality m
      left join classes c on c.id = m."classId" and ${isAnyClassId('c.id', classIds)}
      left join roster r on r.class_id = m."classId" and r.child_id = m."childId"
    ), new_batch as (
      insert into attendance_batches (marked_by, batch_id, outcomes, received_at)
      select ${member.id}, ${batchId}, array_agg(outcome order by index), ${now} from checked_marks
      on conflict do nothing
      returning outcomes
    ), stored_marks as (
      insert into attendance (class_id, child_id, status, source, marked_by, marked_at)
      select distinct on (class_id, child_id)
        class_id, child_id, status, 'teacher'::attendance_source, ${member.id}::uuid, marked_at
      from checked_marks m
      where outcome = 'accepted' and exists (select from new_batch)
        and not (is_all_present and (class_id, child_id) in (
          select class_id, child_id from attendance where ${isAnyClassId('classId', classIds)} and reported_at is not null))
      order by class_id, child_id, marked_at desc, index desc
      on conflict (class_id, child_id) do update
        set status = excluded.status, source = excluded.source,
          marked_by = excluded.marked_by, marked_at = excluded.marked_at
        where excluded.marked_at >= attendance.marked_at
      returning class_id, child_id, status, reported_at
    )
    select to_json(outcomes) as outcomes, (
      select json_agg(s) from stored_marks s
      where (class_id, child_id) in (select class_id, child_id from roster where is_guest)
        or reported_at is not null and (status = 'present' or (
          select is_cancelled_by_presence from makeups where missed_class_id = s.class_id and child_id = s.child_id))
    ) as makeup_marks
    from new_batch`.compile(db),
);

async function getStoredOutcomes({ db, member }: MemberScope, batchId: string): Promise<MarkOutcome[]> {
  const { outcomes } = await db
    .selectFrom('attendanceBatches')
    .select('outcomes')
    .where('markedBy', '=', member.id)
    .where('batchId', '=', batchId)
    .$narrowType<{ outcomes: MarkOutcome[] }>()
    .executeTakeFirstOrThrow();
  return outcomes;
}

/** `classIds` are the locked classes that the member can access. Returns one outcome per mark. */
export async function saveMarks(
  scope: MemberScope,
  { batchId, marks }: Batch,
  classIds: string[],
): Promise<MarkOutcome[]> {
  const [insertedBatch] = await insertBatch(scope, batchId, JSON.stringify(marks), classIds);
  if (!insertedBatch) {
    return getStoredOutcomes(scope, batchId);
  }
  const { outcomes, makeupMarks } = insertedBatch;
  const unbookedClassIds = makeupMarks ? await applyMarksToMakeups(scope, makeupMarks) : [];
  publishChange(scope, 'attendance', { classIds: [...classIds, ...unbookedClassIds] });
  return outcomes;
}

export const deleteOldBatchesSweep = defineSweep(
  'deleteOldAttendanceBatches',
  async ({ unscopedDb, clock }) => {
    await unscopedDb
      .deleteFrom('attendanceBatches')
      .where('receivedAt', '<', new Date(clock.now().getTime() - BATCH_RETENTION_MS))
      .execute();
  },
);
