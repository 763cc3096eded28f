import { addDays } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds, isAnyId } from '../../core/db/queryHelpers';
import { returnMakeupsOfCancelledClasses } from '../../features/makeups';
import * as timetable from '../../features/timetable';
import { announceChange } from './announceChange';
import { CLASS_CANCELLED, CLASSES_ENDED, type NoticeTemplate } from './noticeTemplates';
import { listRecipients } from './recipients';

/** Each family's first removed class is cancelled, not deleted: their notification opens it. */
async function removeClasses(
  scope: SchoolScope,
  classes: timetable.ClassRow[],
  template: NoticeTemplate,
): Promise<void> {
  const plannedIds = getIds(classes.filter(({ status }) => status !== 'cancelled'));
  const guardians = (await listRecipients(scope, plannedIds)).filter(({ role }) => role === 'guardian');
  const retainedIds = guardians.flatMap(({ classIds }) => classIds.slice(0, 1));
  await announceChange(scope, plannedIds, template);
  const cancelledIds = await timetable.deleteOrCancelClasses(scope, getIds(classes), retainedIds);
  await returnMakeupsOfCancelledClasses(scope, cancelledIds);
}

export async function deleteClass(scope: SchoolScope, current: timetable.ClassRow): Promise<void> {
  await timetable.assertClassDeletable(scope, current.id);
  await removeClasses(scope, [current], CLASS_CANCELLED);
}

export async function deleteSeries(scope: SchoolScope, series: timetable.SeriesRow): Promise<void> {
  const classes = await timetable.lockClasses(scope, sql`series_id = ${series.id}`);
  await timetable.assertSeriesDeletable(scope, series.id);
  await removeClasses(scope, classes, CLASSES_ENDED);
  await timetable.truncateSeries(scope, [series], addDays(series.firstDate, -1));
}

export async function endSeries(
  scope: SchoolScope,
  parts: timetable.SeriesRow[],
  lastDate: string,
): Promise<void> {
  const classes = await timetable.lockClasses(
    scope,
    sql`${isAnyId('seriesId', getIds(parts))} and date > ${lastDate} and starts_at > ${scope.now}`,
  );
  await removeClasses(scope, classes, CLASSES_ENDED);
  await timetable.truncateSeries(scope, parts, lastDate);
}

/** Removes a group's upcoming classes after `lastDate` and ends its series, with one notification. */
export async function endGroupClasses(scope: SchoolScope, groupId: string, lastDate: string): Promise<void> {
  const classes = await timetable.lockClasses(
    scope,
    sql`group_id = ${groupId} and date > ${lastDate} and starts_at > ${scope.now}`,
  );
  await removeClasses(scope, classes, CLASSES_ENDED);
  const seriesList = await scope.db
    .selectFrom('classSeries')
    .selectAll()
    .where('groupId', '=', groupId)
    .execute();
  await timetable.truncateSeries(scope, seriesList, lastDate);
}
