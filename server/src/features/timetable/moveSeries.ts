import { addDays } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds, isAnyId } from '../../core/db/queryHelpers';
import { ApiError, requireFound } from '../../core/errors';
import { cancelClasses, cancelClassesOnDaysOff } from './cancelClasses';
import { lockClasses, lockSeries } from './locks';
import {
  assertMarksKeepDate,
  getSeriesWeekStart,
  isUpcomingSlot,
  moveClasses,
  planMoveToWeeklySlot,
  type WeeklySlot,
} from './moveClasses';
import type { ClassRow, SeriesRow } from './rows';
import { truncateSeries } from './seriesDates';
import { getRootId, listSeriesParts } from './seriesParts';

interface SeriesTail {
  series: SeriesRow;
  laterParts: SeriesRow[];
  firstClass: ClassRow;
  /** `firstClass` and every later class of the series, cancelled ones included. */
  classes: ClassRow[];
}

export async function lockSeriesTail(scope: SchoolScope, firstClass: ClassRow): Promise<SeriesTail> {
  if (firstClass.status === 'cancelled' || firstClass.startsAt <= scope.now) {
    throw new ApiError('class_not_editable', `Class ${firstClass.id} is cancelled or has started`);
  }
  const series = await lockSeries(scope, requireFound(firstClass.seriesId, 'Series'));
  const laterParts = (await listSeriesParts(scope, series)).filter(
    ({ firstDate }) => firstDate > series.firstDate,
  );
  const classes = await lockClasses(
    scope,
    sql`${isAnyId('seriesId', getIds([series, ...laterParts]))}
      and coalesce(original_date, date) >= ${getSeriesWeekStart(firstClass)}`,
  );
  return { series, laterParts, firstClass, classes };
}

/** Makes the tail one part with `values`, and ends or deletes the parts that it replaces. */
async function replaceTailParts(
  scope: SchoolScope,
  { series, laterParts, firstClass, classes }: SeriesTail,
  values: WeeklySlot & Pick<SeriesRow, 'firstDate' | 'lastDate'>,
): Promise<void> {
  const { id: seriesId } = await scope.db
    .insertInto('classSeries')
    .values({ ...values, groupId: series.groupId, rootId: getRootId(series) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await scope.db
    .updateTable('classes')
    .set({ seriesId })
    .where(isAnyId('id', getIds(classes)))
    .execute();
  const previousDate = addDays(planMoveToWeeklySlot(firstClass, series).slot.date, -7);
  await truncateSeries(scope, [series, ...laterParts], previousDate);
}

/** A class that would land on a day off, or after the group's last date, is cancelled. */
export async function moveSeriesTail(
  scope: SchoolScope,
  tail: SeriesTail,
  weeklySlot: WeeklySlot,
): Promise<{ movedIds: string[]; cancelledIds: string[] }> {
  const { series, laterParts, firstClass, classes } = tail;
  const firstMove = planMoveToWeeklySlot(firstClass, weeklySlot);
  if (!isUpcomingSlot(scope, firstMove.slot)) {
    throw new ApiError('class_time_in_past', `The new start of class ${firstClass.id} has passed`);
  }
  await assertMarksKeepDate(scope, firstMove);
  const group = await scope.db
    .selectFrom('groups')
    .select('lastDate')
    .where('id', '=', series.groupId)
    .executeTakeFirstOrThrow();
  const laterMoves = classes
    .filter(({ id, startsAt }) => id !== firstClass.id && startsAt > scope.now)
    .filter(({ status, isIndividuallyEdited }) => status !== 'cancelled' && !isIndividuallyEdited)
    .map((current) => planMoveToWeeklySlot(current, weeklySlot));
  const movesAfterGroupEnd = laterMoves.filter(({ slot }) => group.lastDate && slot.date > group.lastDate);
  const moves = [firstMove, ...laterMoves.filter((move) => !movesAfterGroupEnd.includes(move))];

  const changedIds = await moveClasses(scope, moves, { isIndividualEdit: false });
  if (changedIds.length > 0) {
    const lastDate = moves.reduce(
      (latest, { slot }) => (slot.date > latest ? slot.date : latest),
      (laterParts.at(-1) ?? series).lastDate,
    );
    await replaceTailParts(scope, tail, { ...weeklySlot, firstDate: firstMove.slot.date, lastDate });
  }
  const closedIds = await cancelClassesOnDaysOff(scope, changedIds);
  const endedIds = await cancelClasses(
    scope,
    movesAfterGroupEnd.map(({ current }) => current.id),
    { isCancelledBySeriesEnd: true },
  );
  return {
    movedIds: changedIds.filter((id) => !closedIds.includes(id)),
    cancelledIds: [...closedIds, ...endedIds],
  };
}
