import { addDays, MAX_SERIES_DAYS, type GroupSummary, type ScheduleRange } from '@attendance/contract';

const SCHOOL_YEAR_END = '06-30';

function getSchoolYearEnd(date: string): string {
  const year = Number(date.slice(0, 4));
  return `${date.slice(5) < SCHOOL_YEAR_END ? year : year + 1}-${SCHOOL_YEAR_END}`;
}

/** Suggests the rest of the group's season or, for a group without a last date, of the school year. */
export function suggestSeriesRange(
  earliestDate: string,
  group?: Pick<GroupSummary, 'firstDate' | 'lastDate'>,
): ScheduleRange {
  const firstDate = group && group.firstDate > earliestDate ? group.firstDate : earliestDate;
  const lastDate = group?.lastDate ?? getSchoolYearEnd(firstDate);
  const maxLastDate = addDays(firstDate, MAX_SERIES_DAYS);
  return { firstDate, lastDate: lastDate < maxLastDate ? lastDate : maxLastDate };
}
