import { addDays, MAKEUP_NOTICE_MS, type LocalInstant } from '@attendance/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';

const MIN_REMAINING_DAYS = 7;

/** The earliest last date of a make-up that is granted or returned today. */
export function getMinLastDate({ today }: SchoolScope): string {
  return addDays(today, MIN_REMAINING_DAYS);
}

export function getNoticeDeadline(startsAt: Date): Date {
  return new Date(startsAt.getTime() - MAKEUP_NOTICE_MS);
}

/** The SQL equivalent of `getNoticeDeadline`, for a row of `classes`. */
export const NOTICE_DEADLINE = sql`(classes.starts_at - ${sql.lit(MAKEUP_NOTICE_MS)} * interval '1 millisecond')`;

/** The column values of a make-up that lasts to the end of `lastDate` in the school's time zone. */
export function buildExpiryColumns(
  { school }: SchoolScope,
  lastDate: RawBuilder<string>,
): { lastDate: RawBuilder<string>; expiresAt: RawBuilder<Date> } {
  return { lastDate, expiresAt: sql`(${lastDate} + 1)::timestamp at time zone ${school.timeZone}` };
}

/** Matches make-ups that are not spent or cancelled. A booking is spent when its class starts. */
export function isUnspent({ now }: SchoolScope): RawBuilder<boolean> {
  return sql`(makeups.status in ('available', 'expired') or (makeups.status = 'booked'
    and (select starts_at from classes where id = makeups.target_class_id) > ${now}))`;
}

/** The SQL equivalent of `toLocalInstant`, for values inside JSON aggregates. */
export function buildLocalInstantJson(
  { school }: SchoolScope,
  instant: Expression<unknown>,
): RawBuilder<LocalInstant | null> {
  const localTime = sql`${instant} at time zone ${school.timeZone}`;
  return sql`case when ${instant} is not null then json_build_object(
    'instant', to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'date', (${localTime})::date,
    'time', to_char(${localTime}, 'HH24:MI')) end`;
}
