import { addDays, getWeekRange } from '@attendance/contract';
import type { ApiArgs, DayOff, Schedule, ScheduleRange, TeacherClass } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { isAnyId } from '../../core/db/queryHelpers';
import type { Serializable } from '../../core/http/implementRoute';
import {
  CLASS_TEACHER_ID,
  HEADCOUNT_COLUMNS,
  isClassInRange,
  selectChildClasses,
  selectClassSummaries,
  selectTeacherClasses,
  type ChildClassRow,
  type ClassSummaryRow,
} from './classSummaries';
import { listDaysOffAtLocations } from './dayOffSummaries';

const DEFAULT_PAST_WEEKS = 2;
const DEFAULT_FUTURE_WEEKS = 8;

export function resolveScheduleRange(
  today: string,
  { firstDate, lastDate }: Record<keyof ScheduleRange, string | null>,
): ScheduleRange {
  if (firstDate && lastDate) {
    return { firstDate, lastDate };
  }
  const week = getWeekRange(today);
  return {
    firstDate: addDays(week.firstDate, -7 * DEFAULT_PAST_WEEKS),
    lastDate: addDays(week.lastDate, 7 * DEFAULT_FUTURE_WEEKS),
  };
}

/** A series skips days off, so a closed week can have no class that would name its location. */
function listDaysOffOfGroups(
  scope: SchoolScope,
  range: ScheduleRange,
  groupIds: RawBuilder<unknown>,
  classes: ClassSummaryRow[],
): Promise<DayOff[]> {
  const roomIds = [...new Set(classes.map(({ roomId }) => roomId))];
  return listDaysOffAtLocations(
    scope,
    range,
    sql`(select location_id from rooms where ${isAnyId('rooms.id', roomIds)}
      or rooms.id in (select room_id from class_series where group_id in (${groupIds})))`,
  );
}

export async function getGuardianSchedule(
  scope: SchoolScope,
  guardianId: string,
  range: ScheduleRange,
): Promise<Schedule<ChildClassRow>> {
  const classes = await selectChildClasses(scope, guardianId, range)
    .orderBy('classes.startsAt')
    .orderBy('children.name')
    .execute();
  const groupIds = sql`
    select e.group_id from active_enrolments(${range.firstDate}) e
    join child_guardians cg on cg.child_id = e.child_id where cg.guardian_id = ${guardianId}`;
  return { ...range, classes, daysOff: await listDaysOffOfGroups(scope, range, groupIds, classes) };
}

export async function getTeacherSchedule(
  scope: SchoolScope,
  teacherId: string,
  range: ScheduleRange,
): Promise<Serializable<Schedule<TeacherClass>>> {
  const classes = await selectTeacherClasses(scope, teacherId)
    .select(HEADCOUNT_COLUMNS)
    .where(isClassInRange(range))
    .orderBy('classes.startsAt')
    .orderBy('groups.name')
    .execute();
  const groupIds = sql`select id from groups where teacher_id = ${teacherId}`;
  return { ...range, classes, daysOff: await listDaysOffOfGroups(scope, range, groupIds, classes) };
}

export async function getTimetableWeek(
  scope: SchoolScope,
  { date, locationId, roomId, teacherId, groupId }: ApiArgs<'getTimetableWeek'>,
): Promise<Schedule<ClassSummaryRow>> {
  const range = getWeekRange(date);
  let classes = selectClassSummaries(scope).where(isClassInRange(range));
  let locationIds = scope.db.selectFrom('rooms').select('locationId');
  if (locationId) {
    classes = classes.where('rooms.locationId', '=', locationId);
    locationIds = locationIds.where('rooms.locationId', '=', locationId);
  }
  if (roomId) {
    classes = classes.where('classes.roomId', '=', roomId);
    locationIds = locationIds.where('rooms.id', '=', roomId);
  }
  if (teacherId) {
    classes = classes.where(CLASS_TEACHER_ID, '=', teacherId);
  }
  if (groupId) {
    classes = classes.where('classes.groupId', '=', groupId);
  }
  return {
    ...range,
    classes: await classes.orderBy('classes.startsAt').orderBy('groups.name').execute(),
    daysOff: await listDaysOffAtLocations(scope, range, locationIds),
  };
}
