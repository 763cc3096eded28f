import type { ChildClass, ClassSummary, ScheduleRange } from '@attendance/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { DB } from '../../core/db/schema.generated';

type WithInstants<Item> = Omit<Item, 'startsAt' | 'endsAt'> & { startsAt: Date; endsAt: Date };
type ClassQuery<Row> = SelectQueryBuilder<DB, 'classes' | 'groups' | 'rooms' | 'locations', Row>;

export type ClassSummaryRow = WithInstants<ClassSummary>;
export type ChildClassRow = WithInstants<ChildClass>;

export const CLASS_TEACHER_ID = sql<
  string | null
>`coalesce(classes.substitute_teacher_id, groups.teacher_id)`;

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
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select('users.displayName')
        .where('memberships.id', '=', CLASS_TEACHER_ID)
        .as('teacherName'),
      sql<boolean>`classes.substitute_teacher_id is not null`.as('hasSubstitute'),
    ]);
}

/** Selects one row per class and child of `guardianId`, make-ups included. Callers filter and order. */
export function selectChildClasses(
  scope: SchoolScope,
  guardianId: string,
): SelectQueryBuilder<
  DB,
  'classes' | 'groups' | 'rooms' | 'locations' | 'classRosters' | 'children',
  ChildClassRow
> {
  const attendanceRecord = sql`attendance a where a.class_id = classes.id and a.child_id = children.id`;
  // Unlike a join condition, an array is pushed down into both branches of the class_rosters view.
  const isOwnChild = sql<boolean>`class_rosters.child_id = any(array(
    select child_id from child_guardians where guardian_id = ${guardianId}))`;
  return selectClassSummaries(scope)
    .innerJoin('classRosters', 'classRosters.classId', 'classes.id')
    .innerJoin('children', 'children.id', 'classRosters.childId')
    .select([
      'children.id as childId',
      'children.name as childName',
      sql<boolean>`class_rosters.is_guest`.as('isGuest'),
      sql<ChildClass['attendanceStatus']>`(select a.status from ${attendanceRecord})`.as('attendanceStatus'),
      sql<boolean>`exists (select from ${attendanceRecord} and ${IS_REPORTED_ABSENCE})`.as(
        'isAbsenceReported',
      ),
    ])
    .where(isOwnChild);
}

/** Selects the classes of the teacher's groups and those that the teacher covers. */
export function selectTeacherClasses(scope: SchoolScope, teacherId: string): ClassQuery<ClassSummaryRow> {
  return selectClassSummaries(scope).where(
    sql<boolean>`(classes.substitute_teacher_id = ${teacherId}
      or classes.group_id = any(array(select id from groups where teacher_id = ${teacherId})))`,
  );
}
