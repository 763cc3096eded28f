import { isValidDate, type SeasonInput } from '@attendance/contract';

type SeasonDates = Pick<SeasonInput, 'firstDate' | 'lastDate'>;

const SEASON_SUFFIX_PATTERN = /\s+20\d\d\/(20)?\d\d$/;

/** Returns the coming school year. In September, that is the one which has just begun. */
export function getNextSchoolYear(today: string): SeasonDates {
  const year = Number(today.slice(0, 4)) + (today.slice(5) > '09-30' ? 1 : 0);
  const firstDate = `${year}-09-01`;
  return { firstDate: firstDate < today ? today : firstDate, lastDate: `${year + 1}-06-30` };
}

/** Turns "Balet" or "Balet 2026/27" into "Balet 2027/28", so that the copy differs from its source. */
export function suggestGroupName(name: string, { firstDate }: SeasonDates): string {
  if (!isValidDate(firstDate)) {
    return name;
  }
  const year = Number(firstDate.slice(0, 4)) - (firstDate.slice(5) < '07-01' ? 1 : 0);
  return `${name.replace(SEASON_SUFFIX_PATTERN, '')} ${year}/${String(year + 1).slice(2)}`;
}
