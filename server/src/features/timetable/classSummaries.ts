import type { ChildClass, ClassSummary, ScheduleRange } from '@attendance/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { DB } from '../../core/db/schema.generated';

type WithInstants<Item> = Omit<Item, 'startsAt' | 'endsAt'> & { startsAt: Date; endsAt: Date };
type ClassQuery<Row> = SelectQueryBuilder<DB, 'classes' | 'groups' | 'rooms' | 'locations', Row>;

export type ClassSummaryRow = WithInstants<ClassSummary>;
export type ChildClassRow = WithInstants<ChildClass>;

type ChildClassQuery = SelectQueryBuilder<
  DB,
  'classes' | 'groups' | 'rooms' | 'locations' | 'children',
  ChildClassRow
>;

interface RosterEntryRow {
  classId: string;
  childId: string;
  isGuest: boolean;
}

// Under row-level security, CASE can be part of an index condition and COALESCE cannot.
export const CLASS_TEACHER_ID = sql<string | null>`case
  when classes.substitute_teacher_id is null then groups.teacher_id else classes.substitute_teacher_id end`;

const ROSTER_COUNT = sql`select count(*) from class_rosters r where r.class_id = classes.id`;
const RECORD_COUNT = sql`select count(*) from attendance a where a.class_id = classes.id`;
const IS_REPORTED_ABSENCE = sql`a.status = 'excused' and a.reported_at is not null`;

export const HEADCOUNT_COLUMNS = [
  sql<number>`(${ROSTER_COUNT} and not r.is_guest)`.as('enrolledCount'),
  sql<number>`(${ROSTER_COUNT} and r.is_guest)`.as('guestCount'),
  sql<number>`(${RECORD_COUNT} and ${IS_REPORTED_ABSENCE})`.as('awayCount'),
  sql<number>`(${RECORD_COUNT} and a.source = 'teacher')`.as('markedCount'),
];

export function isClassInRange({ firstDate, lastDate }: ScheduleRange): RawBuilder<boolean> {
  return sql`classes.date between ${firstDate} and ${lastDate}`;
}

/** Selects from `classes` joined with `groups`, `rooms` and `locations`. Callers filter and order. */
export function selectClassSummaries({ db }: SchoolScope): ClassQuery<ClassSummaryRow> {
  return db
    .selectFrom('classes')
    .innerJoin('groups', 'groups.id', 'classes.groupId')
    .innerJoin('rooms', 'rooms.id', 'classes.roomId')
    .innerJoin('locations', 'locations.id', 'rooms.locationId')
    .select((eb) => [
      'classes.id',
      'classes.groupId',
      'groups.name as groupName',
      'classes.date',
      'classes.startTime',
      'classes.endTime',
      'classes.startsAt',
      'classes.endsAt',
      'classes.status',
      'classes.cancellationReason',
      'classes.originalDate',
      'classes.originalStartTime',
      'classes.roomId',
      'rooms.name as roomName',
      'rooms.locationId',
      'locations.name as locationName',
      'locations.address',
      CLASS_TEACHER_ID.as('teacherId'),
      eb
        .selectFrom('memberships')
        .select('userName')
        .where('memberships.id', '=', CLASS_TEACHER_ID)
        .as('teacherName'),
      sql<boolean>`classes.substitute_teacher_id is not null`.as('hasSubstitute'),
    ]);
}

function selectRosterClasses(scope: SchoolScope, entries: RawBuilder<RosterEntryRow>): ChildClassQuery {
  return selectClassSummaries(scope)
    .innerJoin(entries.as('entries'), 'entries.classId', 'classes.id')
    .innerJoin('children', 'children.id', 'entries.childId')
    .leftJoin('attendance as a', (join) =>
      join.onRef('a.classId', '=', 'entries.classId').onRef('a.childId', '=', 'entries.childId'),
    )
    .select([
      'children.id as childId',
      'children.name as childName',
      'entries.isGuest',
      'a.status as attendanceStatus',
      sql<boolean>`(${IS_REPORTED_ABSENCE}) is true`.as('isAbsenceReported'),
    ]);
}

function selectGuardianEntries(
  guardianId: string,
  condition: RawBuilder<boolean>,
): RawBuilder<RosterEntryRow> {
  // Unlike a join condition, an array is pushed down into both branches of the class_rosters view.
  return sql`(
    select * from class_rosters
    where child_id = any(array(select child_id from child_guardians where guardian_id = ${guardianId}))
      and ${condition})`;
}

/** Selects one row per class and child of `guardianId`, make-ups included. Callers order. */
export function selectChildClasses(
  scope: SchoolScope,
  guardianId: string,
  { firstDate, lastDate }: ScheduleRange,
): ChildClassQuery {
  const isInRange = sql<boolean>`class_date between ${firstDate} and ${lastDate}`;
  return selectRosterClasses(scope, selectGuardianEntries(guardianId, isInRange));
}

/** Selects the children's classes from today to `lastDate`, and each child's first class held after it. */
export function selectUpcomingChildClasses(
  scope: SchoolScope,
  guardianId: string,
  lastDate: string,
): ChildClassQuery {
  const isLater = sql`class_date > ${lastDate}`;
  const isUpcoming = sql<boolean>`class_date >= ${scope.today} and not (${isLater} and class_status = 'cancelled')`;
  return selectRosterClasses(
    scope,
    sql`(
      select * from (
        select *, row_number() over (partition by child_id, ${isLater} order by class_starts_at) as position
        from ${selectGuardianEntries(guardianId, isUpcoming)} upcoming
      ) numbered
      where position = 1 or not ${isLater})`,
  );
}

/** Selects the classes of the teacher's groups and those that the teacher covers. */
export function selectTeacherClasses(scope: SchoolScope, teacherId: string): ClassQuery<ClassSummaryRow> {
  return selectClassSummaries(scope).where(
    sql<boolean>`(classes.substitute_teacher_id = ${teacherId}
      or classes.group_id = any(array(select id from groups where teacher_id = ${teacherId})))`,
  );
}
