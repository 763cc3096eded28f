import { addMonths, type Infer, type monthExportInput } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../../core/access/schoolScope';
import { defineTable, type ExportedTable, type Label } from '../exportedTable';
import { fetchRows } from '../fetchRows';
import { DELETED_ACCOUNT, WIDE_COLUMN_WIDTH } from './headings';

const NO_TEACHER: Label = { en: 'No teacher', pl: 'Bez nauczyciela' };

// The substitute, or else whoever led the group when the class started.
const CLASS_TEACHER_ID = sql<string | null>`coalesce(classes.substitute_teacher_id, (
  select teacher_id from (
    select teacher_id, id from former_group_teachers where group_id = groups.id and ended_at > classes.starts_at
    union all
    select groups.teacher_id, null
  ) as teachers order by id nulls last limit 1))`;

function sumHours(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`round(coalesce(sum(extract(epoch from ends_at - starts_at)) filter (where ${condition}), 0) / 3600, 2)`;
}

/** A class counts as held from its start, unless it is cancelled. */
export async function loadTeacherHoursTable(
  scope: SchoolScope,
  { month, language }: Infer<typeof monthExportInput>,
): Promise<ExportedTable> {
  const monthClasses = scope.db
    .selectFrom('classes')
    .innerJoin('groups', 'groups.id', 'classes.groupId')
    .select(['startsAt', 'endsAt', 'status', 'substituteTeacherId', 'groups.name as groupName'])
    .select(CLASS_TEACHER_ID.as('teacherId'))
    .where('date', '>=', `${month}-01`)
    .where('date', '<', `${addMonths(month, 1)}-01`);
  const isHeld = sql`status <> 'cancelled' and starts_at <= ${scope.now}`;
  const query = scope.db
    .selectFrom(monthClasses.as('monthClasses'))
    .leftJoin('memberships', 'memberships.id', 'monthClasses.teacherId')
    .select([
      'userName as teacherName',
      sql<string>`string_agg(distinct group_name, ', ' order by group_name)`.as('groupNames'),
      sql<number>`count(*) filter (where ${isHeld})`.as('heldCount'),
      sumHours(isHeld).as('heldHours'),
      sumHours(sql`${isHeld} and substitute_teacher_id is not null`).as('substituteHours'),
      sumHours(sql`status <> 'cancelled' and starts_at > ${scope.now}`).as('plannedHours'),
      sql<number>`count(*) filter (where status = 'cancelled')`.as('cancelledCount'),
    ])
    .groupBy('memberships.id')
    .orderBy('userName');
  return defineTable({
    name: { en: 'Teacher hours', pl: 'Godziny nauczycieli' },
    fileNameSuffix: month,
    rows: await fetchRows(scope, query),
    columns: [
      {
        heading: { en: 'Teacher', pl: 'Nauczyciel' },
        getValue: (row) => (row.teacherName ?? NO_TEACHER[language]) || DELETED_ACCOUNT[language],
      },
      {
        heading: { en: 'Classes held', pl: 'Zajęcia odbyte' },
        type: 'integer',
        getValue: (row) => row.heldCount,
      },
      { heading: { en: 'Hours', pl: 'Godziny' }, type: 'decimal', getValue: (row) => row.heldHours },
      {
        heading: { en: 'As substitute', pl: 'W tym zastępstwa' },
        type: 'decimal',
        getValue: (row) => row.substituteHours,
      },
      {
        heading: { en: 'Hours still planned', pl: 'Godziny w planie' },
        type: 'decimal',
        getValue: (row) => row.plannedHours,
      },
      {
        heading: { en: 'Classes cancelled', pl: 'Zajęcia odwołane' },
        type: 'integer',
        getValue: (row) => row.cancelledCount,
      },
      { heading: { en: 'Groups', pl: 'Grupy' }, width: WIDE_COLUMN_WIDTH, getValue: (row) => row.groupNames },
    ],
  });
}
