import { addDays, isValidDate, normalizeSearchText, type DateOrder } from '@attendance/contract';
import type { Cell, CellResult } from './cell';

const EXCEL_EPOCH = '1899-12-30';
const MONTH_PREFIXES = [
  ['sty', 'lut', 'mar', 'kwi', 'maj', 'cze', 'lip', 'sie', 'wrz', 'paz', 'lis', 'gru'],
  ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'],
];

const TIME_SUFFIX_PATTERN = /(,? |t)\d{1,2}:\d\d[\d:.]*( ?[ap]m|z| ?[+-]\d\d:?\d\d)?$/;
const YEAR_SUFFIX_PATTERN = / ?r(\.|oku)?$/;
const SERIAL_PATTERN = /^(\d{5})([.,]\d+)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-./](\d\d?)[-./](\d\d?)$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const DOTTED_PATTERN = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)$/;
const HYPHENATED_PATTERN = /^(\d\d?)-(\d\d?)-(\d{4})$/;
const SLASHED_PATTERN = /^(\d\d?)\/(\d\d?)\/(\d{4}|\d\d)$/;
const DAY_AND_MONTH_NAME_PATTERN = /^(\d\d?)[ .-]+([a-z]{3})[a-z]*[ .,-]+(\d{4}|\d\d)$/;
const MONTH_NAME_AND_DAY_PATTERN = /^([a-z]{3})[a-z]*\.? (\d\d?),? (\d{4})$/;

/** Each pattern with the replacement that orders its groups as year, month and day. */
const UNAMBIGUOUS_FORMATS: [RegExp, string][] = [
  [YEAR_FIRST_PATTERN, '$1 $2 $3'],
  [COMPACT_PATTERN, '$1 $2 $3'],
  [DOTTED_PATTERN, '$3 $2 $1'],
  [HYPHENATED_PATTERN, '$3 $2 $1'],
  [DAY_AND_MONTH_NAME_PATTERN, '$3 $2 $1'],
  [MONTH_NAME_AND_DAY_PATTERN, '$3 $1 $2'],
];

function normalizeDateText(cell: Cell): string {
  return normalizeSearchText(String(cell)).replace(TIME_SUFFIX_PATTERN, '').replace(YEAR_SUFFIX_PATTERN, '');
}

function toMonthNumber(month: string): number {
  const prefixes = MONTH_PREFIXES.find((candidates) => candidates.includes(month));
  return prefixes ? prefixes.indexOf(month) + 1 : Number(month);
}

/** Expands a two-digit year as POSIX does: 69 to 99 are in the 20th century. */
function expandYear(year: string): string {
  return year.padStart(4, Number(year) < 69 ? '20' : '19');
}

function matchDate(text: string, pattern: RegExp, replacement: string): string | null {
  if (!pattern.test(text)) {
    return null;
  }
  const [year = '', month = '', day = ''] = text.replace(pattern, replacement).split(' ');
  const date = `${expandYear(year)}-${String(toMonthNumber(month)).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isValidDate(date) ? date : null;
}

function matchSlashedDate(text: string): Record<DateOrder, string | null> {
  return {
    dayFirst: matchDate(text, SLASHED_PATTERN, '$3 $2 $1'),
    monthFirst: matchDate(text, SLASHED_PATTERN, '$3 $1 $2'),
  };
}

function matchUnambiguousDate(text: string): string | null {
  const serial = SERIAL_PATTERN.exec(text)?.[1];
  if (serial) {
    const date = addDays(EXCEL_EPOCH, Number(serial));
    return isValidDate(date) ? date : null;
  }
  const format = UNAMBIGUOUS_FORMATS.find(([pattern]) => pattern.test(text));
  return format ? matchDate(text, ...format) : null;
}

/** Returns the order that a column's dates with slashes prove, or null if they prove neither or both. */
export function detectDateOrder(cells: readonly Cell[]): DateOrder | null {
  const candidates = [...new Set(cells)]
    .filter((cell) => String(cell).includes('/'))
    .map((cell) => matchSlashedDate(normalizeDateText(cell)));
  const isDayFirst = candidates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const isMonthFirst = candidates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (isDayFirst === isMonthFirst) {
    return null;
  }
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Parses a date to YYYY-MM-DD. `dateOrder` applies to slashes only; without it, 01/02/2018 is ambiguous. */
export function parseDateCell(cell: Cell, dateOrder: DateOrder | null): CellResult<string> {
  if (cell === '') {
    return { value: null };
  }
  const text = normalizeDateText(cell);
  const slashedDates = matchSlashedDate(text);
  const { dayFirst, monthFirst } = slashedDates;
  if (!dateOrder && dayFirst && monthFirst && dayFirst !== monthFirst) {
    return { value: null, problem: 'ambiguousDate' };
  }
  const slashedDate = dateOrder ? slashedDates[dateOrder] : (dayFirst ?? monthFirst);
  const value = slashedDate ?? matchUnambiguousDate(text);
  return value ? { value } : { value: null, problem: 'invalidDate' };
}
