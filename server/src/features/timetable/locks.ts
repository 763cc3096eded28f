import { sql, type Expression, type SqlBool } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { requireFound } from '../../core/errors';
import type { ClassRow, DayOffRow, SeriesRow } from './rows';

/** Saving attendance does not take the school lock, so the row locks make it wait for the change. */
export async function lockClasses(scope: SchoolScope, condition: Expression<SqlBool>): Promise<ClassRow[]> {
  await lockSchool(scope);
  return scope.db.selectFrom('classes').selectAll().where(condition).orderBy('id').forUpdate().execute();
}

export async function lockClass(scope: SchoolScope, classId: string): Promise<ClassRow> {
  const [lockedClass] = await lockClasses(scope, sql`id = ${classId}`);
  return requireFound(lockedClass, 'Class');
}

export async function lockSeries(scope: SchoolScope, seriesId: string): Promise<SeriesRow> {
  await lockSchool(scope);
  const query = scope.db.selectFrom('classSeries').selectAll().where('id', '=', seriesId);
  return requireFound(await query.executeTakeFirst(), 'Series');
}

export async function lockDayOff(scope: SchoolScope, dayOffId: string): Promise<DayOffRow> {
  await lockSchool(scope);
  const query = scope.db.selectFrom('daysOff').selectAll().where('id', '=', dayOffId);
  return requireFound(await query.executeTakeFirst(), 'Day off');
}
