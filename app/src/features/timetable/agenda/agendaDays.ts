import type { ClassSummary, DayOff, ScheduleRange, SchoolEvent } from '@attendance/contract';

export type AgendaClass = ClassSummary & { childId?: string };

export interface AgendaContent<Item> {
  classes: Item[];
  daysOff: DayOff[];
  events?: SchoolEvent[];
}

/** `time` is empty for an entry that lasts all day. */
export type AgendaEntry<Item> = { key: string; date: string; time: string } & (
  { type: 'class'; item: Item } | { type: 'dayOff'; dayOff: DayOff } | { type: 'event'; event: SchoolEvent }
);

interface AgendaDay<Item> {
  key: string;
  date: string;
  data: AgendaEntry<Item>[];
}

function listEntries<Item extends AgendaClass>(
  { classes, daysOff, events = [] }: AgendaContent<Item>,
  firstDate: string,
): AgendaEntry<Item>[] {
  const entries: AgendaEntry<Item>[] = [];
  for (const dayOff of daysOff.filter(({ lastDate }) => lastDate >= firstDate)) {
    const date = dayOff.firstDate > firstDate ? dayOff.firstDate : firstDate;
    entries.push({ type: 'dayOff', key: dayOff.id, date, time: '', dayOff });
  }
  for (const event of events) {
    entries.push({ type: 'event', key: event.id, date: event.date, time: event.time ?? '', event });
  }
  for (const item of classes) {
    entries.push({
      type: 'class',
      key: item.id + (item.childId ?? ''),
      date: item.date,
      time: item.startTime,
      item,
    });
  }
  return entries;
}

/** Groups what falls in `range` by day. A range of days off appears once, on its first visible day. */
export function buildAgendaDays<Item extends AgendaClass>(
  content: AgendaContent<Item>,
  { firstDate, lastDate }: ScheduleRange,
): AgendaDay<Item>[] {
  const entries = listEntries(content, firstDate)
    .filter(({ date }) => date >= firstDate && date <= lastDate)
    .sort((first, second) => (first.date + first.time).localeCompare(second.date + second.time));
  const days: AgendaDay<Item>[] = [];
  for (const entry of entries) {
    const lastDay = days.at(-1);
    if (lastDay?.date === entry.date) {
      lastDay.data.push(entry);
    } else {
      days.push({ key: entry.date, date: entry.date, data: [entry] });
    }
  }
  return days;
}
