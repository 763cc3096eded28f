import type { Language } from '@attendance/contract';
import { ICalCalendar, ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { ClassSummaryRow } from '../timetable';

const REFRESH_INTERVAL_SECONDS = 3600;

const PHRASES = {
  en: { cancelled: 'Cancelled', teacher: 'Teacher', substitute: 'Substitute' },
  pl: { cancelled: 'Odwołane', teacher: 'Prowadzi', substitute: 'Zastępstwo' },
} satisfies Record<Language, Record<string, string>>;

/** A guardian's entry names a child; a teacher's does not. */
export type FeedEntry = ClassSummaryRow & { revision: number; childId?: string; childName?: string };

function buildEvent(entry: FeedEntry, language: Language, now: Date): ICalEventData {
  const phrases = PHRASES[language];
  const isCancelled = entry.status === 'cancelled';
  const name = entry.childName ? `${entry.groupName} (${entry.childName})` : entry.groupName;
  const teacherLine =
    entry.teacherName &&
    `${entry.hasSubstitute ? phrases.substitute : phrases.teacher}: ${entry.teacherName}`;
  return {
    id: entry.childId ? `${entry.id}.${entry.childId}` : entry.id,
    sequence: entry.revision,
    stamp: now,
    start: entry.startsAt,
    end: entry.endsAt,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    // The title repeats the status for calendar apps that do not display it.
    summary: isCancelled ? `${phrases.cancelled}: ${name}` : name,
    location: `${entry.locationName}, ${entry.address}`,
    description: [entry.cancellationReason, entry.roomName, teacherLine].filter(Boolean).join('\n'),
  };
}

export function buildCalendar(
  { school, now }: SchoolScope,
  entries: FeedEntry[],
  language: Language,
): string {
  return new ICalCalendar({
    name: school.name,
    prodId: { company: 'Class Attendance Management', product: 'Classes', language: language.toUpperCase() },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: entries.map((entry) => buildEvent(entry, language, now)),
  }).toString();
}
