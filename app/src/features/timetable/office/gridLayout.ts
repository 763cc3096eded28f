import { addDays, type ClassSummary, type DayOff, type Schedule } from '@attendance/contract';
import { toMinutes } from '../times';

export const TIME_AXIS_WIDTH = 52;
const BUSY_HOUR_HEIGHT = 92;
const EMPTY_HOUR_HEIGHT = 20;
/** A shorter class is drawn this long, so that it remains large enough to press. */
const MIN_DRAWN_MINUTES = 30;

type ClassTimes = Pick<ClassSummary, 'startTime' | 'endTime'>;

export interface LanePlacement<Item> {
  item: Item;
  laneIndex: number;
  /** The number of lanes in the run of overlapping classes that `item` belongs to. */
  laneCount: number;
}

export interface GridDay {
  date: string;
  classes: ClassSummary[];
  daysOff: DayOff[];
  placements: LanePlacement<ClassSummary>[];
  laneCount: number;
}

export interface HourRow {
  hour: number;
  height: number;
}

export function getDrawnMinutes({ startTime, endTime }: ClassTimes): { start: number; end: number } {
  const start = toMinutes(startTime);
  return { start, end: Math.max(toMinutes(endTime), start + MIN_DRAWN_MINUTES) };
}

/** Places one day's classes, ordered by start, side by side where they overlap. */
export function assignLanes<Item extends ClassTimes>(classes: Item[]): LanePlacement<Item>[] {
  const runs: { laneEnds: number[]; placements: { item: Item; laneIndex: number }[] }[] = [];
  for (const item of classes) {
    const { start, end } = getDrawnMinutes(item);
    let run = runs.at(-1);
    if (!run || run.laneEnds.every((laneEnd) => laneEnd <= start)) {
      run = { laneEnds: [], placements: [] };
      runs.push(run);
    }
    const freeLaneIndex = run.laneEnds.findIndex((laneEnd) => laneEnd <= start);
    const laneIndex = freeLaneIndex === -1 ? run.laneEnds.length : freeLaneIndex;
    run.laneEnds[laneIndex] = end;
    run.placements.push({ item, laneIndex });
  }
  return runs.flatMap(({ laneEnds, placements }) =>
    placements.map((placement) => ({ ...placement, laneCount: laneEnds.length })),
  );
}

export function buildGridDays(week: Schedule<ClassSummary>): GridDay[] {
  return Array.from({ length: 7 }, (_, dayIndex) => {
    const date = addDays(week.firstDate, dayIndex);
    const classes = week.classes.filter((item) => item.date === date);
    const daysOff = week.daysOff.filter(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate);
    const placements = assignLanes(classes);
    const laneCount = Math.max(1, ...placements.map((placement) => placement.laneCount));
    return { date, classes, daysOff, placements, laneCount };
  });
}

/** Lists the hours from the first class to the last. An hour without a class on any day is compressed. */
export function listHourRows(classes: ClassTimes[]): HourRow[] {
  const intervals = classes.map(getDrawnMinutes);
  const firstHour = Math.floor(Math.min(...intervals.map(({ start }) => start)) / 60);
  const endHour = Math.ceil(Math.max(...intervals.map(({ end }) => end)) / 60);
  const rows = [];
  for (let hour = firstHour; hour < endHour; hour++) {
    const isBusy = intervals.some(({ start, end }) => start < (hour + 1) * 60 && end > hour * 60);
    rows.push({ hour, height: isBusy ? BUSY_HOUR_HEIGHT : EMPTY_HOUR_HEIGHT });
  }
  return rows;
}

export function getVerticalOffset(rows: HourRow[], minutes: number): number {
  return rows.reduce(
    (offset, { hour, height }) => offset + height * Math.min(1, Math.max(0, minutes / 60 - hour)),
    0,
  );
}
