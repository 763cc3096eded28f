import { MINUTE_MS, type LocalInstant, type Membership } from '@attendance/contract';
import { Temporal } from 'temporal-polyfill';

const NANOSECONDS_PER_MINUTE = 60e9;
/** Swedish dates are written as YYYY-MM-DD. */
const ISO_DATE_LOCALE = 'sv-SE';

const latestConversions = new Map<string, { format: Intl.DateTimeFormat; minute: number; date: string }>();

function toZonedDateTime(instant: Date, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(timeZone);
}

/** Every request calls this, so it avoids the slow Temporal polyfill and caches the latest minute. */
export function toLocalDate(instant: Date, timeZone: string): string {
  const minute = Math.floor(instant.getTime() / MINUTE_MS);
  let conversion = latestConversions.get(timeZone);
  if (conversion?.minute !== minute) {
    const format = conversion?.format ?? new Intl.DateTimeFormat(ISO_DATE_LOCALE, { timeZone });
    conversion = { format, minute, date: format.format(instant) };
    latestConversions.set(timeZone, conversion);
  }
  return conversion.date;
}

export function toLocalInstant(instant: Date, timeZone: string): LocalInstant {
  const localText = toZonedDateTime(instant, timeZone).toPlainDateTime().toString();
  return { instant: instant.toISOString(), date: localText.slice(0, 10), time: localText.slice(11, 16) };
}

/** Converts a wall-clock date and time (HH:MM) in `timeZone` to an instant. */
export function toInstant(date: string, time: string, timeZone: string): Date {
  return new Date(Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timeZone).epochMilliseconds);
}

export function getUtcOffset(instant: Date, timeZone: string): Membership['utcOffset'] {
  const current = toZonedDateTime(instant, timeZone);
  const transition = current.getTimeZoneTransition('next');
  return {
    minutes: current.offsetNanoseconds / NANOSECONDS_PER_MINUTE,
    nextTransitionAt: transition?.toInstant().toString() ?? null,
    nextMinutes: (transition ?? current).offsetNanoseconds / NANOSECONDS_PER_MINUTE,
  };
}
