import { addDays, getWeekday } from '@attendance/contract';
import { sql, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import { lockSchool } from '../../core/db/lockSchool';
import { getIds } from '../../core/db/queryHelpers';
import { ApiError } from '../../core/errors';
import { toInstant } from '../../core/timeZone';
import type { SeriesRow } from './rows';

/** When and where a class is held, by the school's wall clock. */
export interface ClassSlot {
  date: string;
  startTime: string;
  endTime: string;
  roomId: string;
}

export type SeriesPattern = Omit<SeriesRow, 'schoolId' | 'rootId'>;
type SeriesDraft = Omit<SeriesPattern, 'id'>;
type ClassDraft = ClassSlot & { groupId: string; seriesId: string | null };

/** Serializes `slots` for `json_to_recordset`, adding the instants `startsAt` and `endsAt`. */
export function serializeSlots({ school }: SchoolScope, slots: ClassSlot[]): RawBuilder<unknown> {
  // A season has tens of thousands of classes but few distinct times, and zone conversion is slow.
  const instants = new Map<string, Date>();

  function getInstant(date: string, time: string): Date {
    const instant = instants.get(date + time) ?? toInstant(date, time, school.timeZone);
    instants.set(date + time, instant);
    return instant;
  }

  const records = slots.map((slot) => {
    const startsAt = getInstant(slot.date, slot.startTime);
    const endsAt = getInstant(slot.date, slot.endTime);
    if (endsAt <= startsAt) {
      throw new ApiError('class_time_skipped', `A clock change skips ${slot.startTime} on ${slot.date}`);
    }
    return { ...slot, startsAt, endsAt };
  });
  return sql`${JSON.stringify(records)}::json`;
}

export const SLOT_COLUMNS = sql`
  date date, "startTime" time, "endTime" time, "roomId" uuid, "startsAt" timestamptz, "endsAt" timestamptz`;

/** Inserts classes and returns their ids. A class of a series is skipped on a day off. */
export async function insertClasses(scope: SchoolScope, drafts: ClassDraft[]): Promise<string[]> {
  await lockSchool(scope);
  const { rows } = await sql<{ id: string }>`
    insert into classes (group_id, series_id, date, start_time, end_time, room_id, starts_at, ends_at)
    select * from json_to_recordset(${serializeSlots(scope, drafts)})
      as draft("groupId" uuid, "seriesId" uuid, ${SLOT_COLUMNS})
    where draft."seriesId" is null or not exists (select from find_days_off(draft."roomId", draft.date))
    returning id`.execute(scope.db);
  return getIds(rows);
}

export function listOccurrences(series: SeriesPattern): ClassDraft[] {
  const { id: seriesId, groupId, roomId, weekday, startTime, endTime, firstDate, lastDate } = series;
  const firstOccurrenceDate = addDays(firstDate, (weekday - getWeekday(firstDate) + 7) % 7);
  const occurrences = [];
  for (let date = firstOccurrenceDate; date <= lastDate; date = addDays(date, 7)) {
    occurrences.push({ seriesId, groupId, roomId, date, startTime, endTime });
  }
  return occurrences;
}

/** Inserts weekly series with their classes and returns the class ids. It checks no clashes. */
export async function insertSeries(scope: SchoolScope, drafts: SeriesDraft[]): Promise<string[]> {
  await lockSchool(scope);
  const { rows } = await sql<SeriesRow>`
    insert into class_series (group_id, room_id, weekday, start_time, end_time, first_date, last_date)
    select * from json_to_recordset(${JSON.stringify(drafts)}::json) as draft(
      "groupId" uuid, "roomId" uuid, weekday integer,
      "startTime" time, "endTime" time, "firstDate" date, "lastDate" date)
    returning *`.execute(scope.db);
  return insertClasses(scope, rows.flatMap(listOccurrences));
}
