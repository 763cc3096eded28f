import { sql, type Expression, type SqlBool } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { requireFound } from '../../core/errors';
import type { ClassRow, DayOffRow, SeriesRow } from './rows';

/** Serializes a school's timetable writes, so that each sees the clashes and days off of the others. */
export async function lockTimetable({ db, school }: SchoolScope): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('timetable'), hashtext(${school.id}))`.execute(db);
}

/** The row locks make attendance, reports and bookings of the classes wait for the change. */
export async function lockClasses(scope: SchoolScope, condition: Expression<SqlBool>): Promise<ClassRow[]> {
  await lockTimetable(scope);
  return scope.db.selectFrom('classes').selectAll().where(condition).orderBy('id').forUpdate().execute();
}

export async function lockClass(scope: SchoolScope, classId: string): Promise<ClassRow> {
  const [lockedClass] = await lockClasses(scope, sql`id = ${classId}`);
  return requireFound(lockedClass, 'Class');
}

export async function lockSeries(scope: SchoolScope, seriesId: string): Promise<SeriesRow> {
  await lockTimetable(scope);
  const query = scope.db.selectFrom('classSeries').selectAll().where('id', '=', seriesId);
  return requireFound(await query.executeTakeFirst(), 'Series');
}

export async function lockDayOff(scope: SchoolScope, dayOffId: string): Promise<DayOffRow> {
  await lockTimetable(scope);
  const query = scope.db.selectFrom('daysOff').selectAll().where('id', '=', dayOffId);
  return requireFound(await query.executeTakeFirst(), 'Day off');
}
