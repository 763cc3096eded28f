import { formatDate, type Language } from '@attendance/contract';
import type { ClassSummaryRow } from '../../features/timetable';

const MAX_LISTED_CLASSES = 8;

/** The classes that concern one reader, earliest first. */
export type NoticeClasses = [ClassSummaryRow, ...ClassSummaryRow[]];

export const NOTICE_PHRASES = {
  en: {
    cancelled: 'Class cancelled',
    notHeld: 'These classes will not take place:',
    singleNotHeld: 'This class will not take place.',
    reason: 'Reason',
    daysOff: 'No classes',
    ended: 'Classes cancelled',
    restored: 'Class is back on',
    daysOffRemoved: 'Classes are back on',
    changed: 'Class changed',
    seriesChanged: 'Timetable changed',
    from: 'from',
    before: 'Was',
    after: 'Now',
    added: 'New class',
    seriesAdded: 'New classes',
    substitute: 'Substitute teacher',
    substituteRemoved: 'Regular teacher is back',
    teacher: 'Teacher',
    remaining: 'More classes',
    until: 'until',
  },
  pl: {
    cancelled: 'Zajęcia odwołane',
    notHeld: 'Te zajęcia się nie odbędą:',
    singleNotHeld: 'Te zajęcia się nie odbędą.',
    reason: 'Powód',
    daysOff: 'Nie ma zajęć',
    ended: 'Zajęcia odwołane',
    restored: 'Zajęcia jednak się odbędą',
    daysOffRemoved: 'Zajęcia jednak się odbędą',
    changed: 'Zmiana w zajęciach',
    seriesChanged: 'Zmiana planu',
    from: 'od',
    before: 'Było',
    after: 'Jest',
    added: 'Nowe zajęcia',
    seriesAdded: 'Nowe zajęcia',
    substitute: 'Zastępstwo',
    substituteRemoved: 'Zajęcia bez zastępstwa',
    teacher: 'Prowadzi',
    remaining: 'Kolejne terminy',
    until: 'do',
  },
} satisfies Record<Language, Record<string, string>>;

export function joinLines(...lines: (string | null | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** "Balet, Tue, 12 Jan, 17:00" */
export function formatClassName({ groupName, date, startTime }: ClassSummaryRow, language: Language): string {
  return `${groupName}, ${formatDate(date, 'weekdayShort', language)}, ${startTime}`;
}

/** "Tue, 12 Jan", or "12 Jan – 26 Jan" for classes on several dates. */
export function formatClassDates(classes: NoticeClasses, language: Language): string {
  const firstDate = classes[0].date;
  const lastDate = classes.at(-1)?.date ?? firstDate;
  return firstDate === lastDate
    ? formatDate(firstDate, 'weekdayShort', language)
    : `${formatDate(firstDate, 'short', language)} – ${formatDate(lastDate, 'short', language)}`;
}

/** "Tuesday, 12 January, 17:00–18:00, Mokotów, Sala Lustrzana" */
export function formatSlot(
  { date, startTime, endTime, locationName, roomName }: ClassSummaryRow,
  dateStyle: 'weekdayLong' | 'weekdayName',
  language: Language,
): string {
  return `${formatDate(date, dateStyle, language)}, ${startTime}–${endTime}, ${locationName}, ${roomName}`;
}

/** Names the most important difference: the new start, else the new room, else the new end. */
export function formatMoveTarget(
  previous: ClassSummaryRow,
  current: ClassSummaryRow,
  language: Language,
): string {
  if (current.date !== previous.date) {
    return `${formatDate(current.date, 'weekdayShort', language)}, ${current.startTime}`;
  }
  if (current.startTime !== previous.startTime) {
    return current.startTime;
  }
  return current.roomId === previous.roomId
    ? `${current.startTime}–${current.endTime}`
    : `${current.locationName}, ${current.roomName}`;
}

export function formatClassList(classes: ClassSummaryRow[], language: Language): string {
  const { remaining, until } = NOTICE_PHRASES[language];
  const lines = classes.slice(0, MAX_LISTED_CLASSES).map((summary) => formatClassName(summary, language));
  const unlistedClasses = classes.slice(MAX_LISTED_CLASSES);
  const lastClass = unlistedClasses.at(-1);
  if (lastClass) {
    const lastDate = formatDate(lastClass.date, 'medium', language);
    lines.push(`${remaining}: ${unlistedClasses.length}, ${until} ${lastDate}`);
  }
  return joinLines(...lines);
}
