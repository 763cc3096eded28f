import dayjs from 'dayjs';
import 'dayjs/locale/pl.js';
import type { Language } from './language';

const DATE_PATTERNS = {
  /** 8 sty */
  short: 'D MMM',
  /** 8 sty 2027 */
  medium: 'D MMM YYYY',
  /** pt, 8 sty */
  weekdayShort: 'ddd, D MMM',
  /** piątek, 8 stycznia */
  weekdayLong: 'dddd, D MMMM',
  /** styczeń 2027 */
  month: 'MMMM YYYY',
  monthAbbreviation: 'MMM',
  weekdayName: 'dddd',
  weekdayAbbreviation: 'ddd',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a plain date (YYYY-MM-DD) or a month (YYYY-MM). */
export function formatDate(date: string, style: DateStyle, language: Language): string {
  // The Polish abbreviation of May is a whole word, so it must be declined after a day.
  return dayjs(date)
    .locale(language)
    .format(DATE_PATTERNS[style])
    .replace(/(\d) maj\b/, '$1 maja');
}
