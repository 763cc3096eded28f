import { addDays, getWeekStart } from '@attendance/contract';
import { sql } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { getIds } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';
import { toInstant } from '../../core/timeZone';
import { serializeSlots, SLOT_COLUMNS, type ClassSlot } from './insertClasses';
import type { ClassRow, SeriesRow } from './rows';

export type WeeklySlot = Pick<SeriesRow, 'weekday' | 'startTime' | 'endTime' | 'roomId'>;

interface ClassMove {
  current: ClassRow;
  slot: ClassSlot;
}

/** A class represents its series in the week in which it was planned, wherever it has been moved. */
export function getSeriesWeekStart({ originalDate, date }: Pick<ClassRow, 'originalDate' | 'date'>): string {
  return getWeekStart(originalDate ?? date);
}

export function planMoveToWeeklySlot(current: ClassRow, weeklySlot: WeeklySlot): ClassMove {
  const { weekday, startTime, endTime, roomId } = weeklySlot;
  const date = addDays(getSeriesWeekStart(current), weekday - 1);
  return { current, slot: { date, startTime, endTime, roomId } };
}

export function isUpcomingSlot({ now, today, school }: SchoolScope, { date, startTime }: ClassSlot): boolean {
  return date > today || toInstant(date, startTime, school.timeZone) > now;
}

function isEffectiveMove({ current, slot }: ClassMove): boolean {
  return (['date', 'startTime', 'endTime', 'roomId'] as const).some((key) => current[key] !== slot[key]);
}

/** A second individual move keeps `originalDate` and `originalStartTime` from the first. */
function getOriginalStart({
  current,
  slot,
}: ClassMove): Pick<ClassRow, 'originalDate' | 'originalStartTime'> {
  const isStartUnchanged = current.date === slot.date && current.startTime === slot.startTime;
  const keepsOriginal = isStartUnchanged || (current.isIndividuallyEdited && current.originalDate !== null);
  const originalDate = keepsOriginal ? current.originalDate : current.date;
  const originalStartTime = keepsOriginal ? current.originalStartTime : current.startTime;
  const isMovedBack = originalDate === slot.date && originalStartTime === slot.startTime;
  return isMovedBack ? { originalDate: null, originalStartTime: null } : { originalDate, originalStartTime };
}

/** Updates classes in place and returns the ids of those that changed. */
export async function moveClasses(
  scope: SchoolScope,
  moves: ClassMove[],
  { isIndividualEdit }: { isIndividualEdit: boolean },
): Promise<string[]> {
  const updates = moves
    .filter(isEffectiveMove)
    .map((move) => ({ id: move.current.id, ...move.slot, ...getOriginalStart(move) }));
  await sql`
    update classes set
      date = slot.date, start_time = slot."startTime", end_time = slot."endTime", room_id = slot."roomId",
      starts_at = slot."startsAt", ends_at = slot."endsAt",
      original_date = slot."originalDate", original_start_time = slot."originalStartTime",
      status = 'changed', is_individually_edited = ${isIndividualEdit}
    from json_to_recordset(${serializeSlots(scope, updates)})
      as slot(id uuid, "originalDate" date, "originalStartTime" time, ${SLOT_COLUMNS})
    where classes.id = slot.id`.execute(scope.db);
  return getIds(updates);
}

export async function assertMarksKeepDate({ db }: SchoolScope, { current, slot }: ClassMove): Promise<void> {
  const staffMarks = db
    .selectFrom('attendance')
    .select('childId')
    .where('classId', '=', current.id)
    .where('source', '=', 'teacher');
  if (slot.date !== current.date && (await staffMarks.executeTakeFirst())) {
    throw new ApiError('class_has_marks', `Class ${current.id} has marks, so its date cannot change`);
  }
}

export async function moveSingleClass(scope: SchoolScope, move: ClassMove): Promise<string[]> {
  const { current, slot } = move;
  if (current.status === 'cancelled' || current.endsAt <= scope.now) {
    throw new ApiError('class_not_editable', `Class ${current.id} is cancelled or has ended`);
  }
  if (toInstant(slot.date, slot.endTime, scope.school.timeZone) <= scope.now) {
    throw new ApiError('class_time_in_past', `The end ${slot.date} ${slot.endTime} has passed`);
  }
  await assertMarksKeepDate(scope, move);
  return moveClasses(scope, [move], { isIndividualEdit: true });
}
