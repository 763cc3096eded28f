import { DAY_MS, type ApiArgs, type Mark, type MarkOutcome } from '@attendance/contract';
import { sql } from 'kysely';
import type { MemberScope } from '../../core/access/memberScope';
import { canAccessClass } from '../../core/access/objectRules';
import { isAnyId } from '../../core/db/queryHelpers';
import { requireFound } from '../../core/errors';
import { defineSweep } from '../../core/jobs/job';
import { applyMarksToMakeups, type StoredMark } from '../makeups';
import { publishChange } from '../notifications';

const BATCH_RETENTION_MS = 180 * DAY_MS;

type Batch = ApiArgs<'markAttendanceBulk'>;

interface InsertedBatch {
  outcomes: MarkOutcome[];
  /** The stored marks of guests and of children reported absent, which affect make-ups. */
  makeupMarks: StoredMark[] | null;
}

/** Locks the classes of `marks` that the member can access, and returns their ids. Throws 404 for none. */
export async function lockMarkedClasses(scope: MemberScope, marks: Mark[]): Promise<string[]> {
  const classes = await scope.db
    .selectFrom('classes')
    .select('id')
    .where(isAnyId('id', [...new Set(marks.map(({ classId }) => classId))]))
    .where(canAccessClass(scope))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  requireFound(classes[0], 'Class');
  return classes.map(({ id }) => id);
}

/** Checks and stores a batch in one statement. Returns undefined when `batchId` is already stored. */
async function insertBatch(
  { db, member, now, today }: MemberScope,
  { batchId, marks }: Batch,
  classIds: string[],
): Promise<InsertedBatch | undefined> {
  const marksJson = JSON.stringify(marks.map((mark, index) => ({ ...mark, index })));
  const { rows } = await sql<InsertedBatch>`
    with roster as materialized (
      select * from class_rosters where ${isAnyId('classId', classIds)}
    ), checked_marks as (
      select m.index, m."classId" as class_id, m."childId" as child_id, m."isAllPresent" as is_all_present,
        least(m."markedAt", ${now}) as marked_at,
        case when m.status = 'present' and r.is_guest then 'makeup' else m.status end as status,
        case
          when c.id is null then 'class_not_found'
          when c.status = 'cancelled' then 'class_cancelled'
          when c.date > ${today} then 'class_in_future'
          when r.child_id is null then 'not_on_roster'
          else 'accepted'
        end as outcome
      from json_to_recordset(${marksJson}) as m(index integer, "classId" uuid, "childId" uuid,
        status attendance_status, "markedAt" timestamptz, "isAllPresent" boolean)
      left join classes c on c.id = m."classId" and ${isAnyId('c.id', classIds)}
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
        and not exists (
          select from attendance a
          where m.is_all_present and a.class_id = m.class_id and a.child_id = m.child_id
            and a.reported_at is not null)
      order by class_id, child_id, marked_at desc, index desc
      on conflict (class_id, child_id) do update
        set status = excluded.status, source = excluded.source,
          marked_by = excluded.marked_by, marked_at = excluded.marked_at
        where excluded.marked_at >= attendance.marked_at
      returning class_id, child_id, status, reported_at
    )
    select outcomes, (
      select json_agg(s) from stored_marks s join roster r using (class_id, child_id)
      where r.is_guest or s.reported_at is not null
    ) as makeup_marks
    from new_batch`.execute(db);
  return rows[0];
}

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
  batch: Batch,
  classIds: string[],
): Promise<MarkOutcome[]> {
  const insertedBatch = await insertBatch(scope, batch, classIds);
  if (!insertedBatch) {
    return getStoredOutcomes(scope, batch.batchId);
  }
  const { outcomes, makeupMarks } = insertedBatch;
  const unbookedClassIds = makeupMarks ? await applyMarksToMakeups(scope, makeupMarks) : [];
  await publishChange(scope, 'attendance', { classIds: [...classIds, ...unbookedClassIds] });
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
