import type { FollowingClassesInput, SeriesEndInput, SeriesInput } from '@attendance/contract';
import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';
import { reconcileMovedClasses } from '../../features/attendance';
import { returnMakeupsOfCancelledClasses } from '../../features/makeups';
import * as timetable from '../../features/timetable';
import { announceChange } from './announceChange';
import { completeRestoration, loadClassSummary } from './changeClass';
import { createSeriesMovedTemplate, SERIES_ADDED } from './noticeTemplates';
import { listRecipients } from './recipients';
import { endSeries } from './removeClasses';

export async function createSeries(scope: SchoolScope, input: SeriesInput): Promise<{ classCount: number }> {
  const drafts = [...new Set(input.weekdays)].map((weekday) => ({ ...input, weekday }));
  const classIds = await timetable.insertSeries(scope, drafts);
  if (classIds.length === 0) {
    throw new ApiError('series_empty', 'No open day between firstDate and lastDate is one of weekdays');
  }
  await timetable.assertClassesCanBeHeld(scope, classIds, input);
  await announceChange(scope, classIds, SERIES_ADDED);
  return { classCount: classIds.length };
}

export async function updateFollowingClasses(
  scope: SchoolScope,
  firstClass: timetable.ClassRow,
  { allowsClashes, ...weeklySlot }: FollowingClassesInput,
): Promise<void> {
  const tail = await timetable.lockSeriesTail(scope, firstClass);
  const previous = await loadClassSummary(scope, firstClass.id);
  const previousRecipients = await listRecipients(scope, getIds(tail.classes));
  const { movedIds, cancelledIds } = await timetable.moveSeriesTail(scope, tail, weeklySlot);
  await timetable.assertClassesCanBeHeld(scope, movedIds, { allowsClashes });
  const template = createSeriesMovedTemplate(previous, await loadClassSummary(scope, firstClass.id));
  await announceChange(scope, [...movedIds, ...cancelledIds], template, previousRecipients);
  await returnMakeupsOfCancelledClasses(scope, cancelledIds);
  await reconcileMovedClasses(scope, movedIds);
}

export async function setSeriesEnd(
  scope: SchoolScope,
  series: timetable.SeriesRow,
  input: SeriesEndInput,
): Promise<void> {
  const parts = await timetable.listSeriesParts(scope, series);
  const [firstPart = series] = parts;
  const lastPart = parts.at(-1) ?? series;
  timetable.assertValidSeriesEnd(scope, firstPart, input.lastDate);
  if (input.lastDate < lastPart.lastDate) {
    await endSeries(scope, parts, input.lastDate);
  } else if (input.lastDate > lastPart.lastDate) {
    const classIds = await timetable.extendSeries(scope, lastPart, input.lastDate);
    await completeRestoration(scope, classIds, SERIES_ADDED, input);
  }
}
