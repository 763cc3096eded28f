import {
  addDays,
  formatAmount,
  formatDate,
  type DateStyle,
  type Language,
  type LocalInstant,
} from '@attendance/contract';
import { useLanguage } from './defineMessages';

const REFERENCE_SUNDAY = '2023-01-01';

export interface Formatters {
  formatAmount(grosze: number): string;
  formatDate(date: string, style?: DateStyle): string;
  formatDateTime(value: Pick<LocalInstant, 'date' | 'time'>): string;
  /** `weekday` is 1 for Monday through 7 for Sunday. */
  formatWeekday(weekday: number, style?: 'weekdayName' | 'weekdayAbbreviation'): string;
}

function createFormatters(language: Language): Formatters {
  /** A no-break space keeps the day on the line of its month. */
  function formatDisplayDate(date: string, style: DateStyle = 'medium'): string {
    return formatDate(date, style, language).replace(/(\d) /, '$1\u00a0');
  }

  return {
    formatAmount: (grosze) => formatAmount(grosze, language),
    formatDate: formatDisplayDate,
    formatDateTime: ({ date, time }) => `${formatDisplayDate(date, 'short')}, ${time}`,
    formatWeekday: (weekday, style = 'weekdayName') =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), style, language),
  };
}

const FORMATTERS: Record<Language, Formatters> = { pl: createFormatters('pl'), en: createFormatters('en') };

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatPercent(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`;
}

export function formatPhone(phone: string): string {
  return phone.replace(/(\d{3})(\d{3})(\d{3})$/, '\u00a0$1\u00a0$2\u00a0$3').trim();
}

type OptionalText = string | null | undefined | false;

/** Joins the non-empty parts of a detail line. A wrapped line never starts with the separator. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}

/** Joins the non-empty `lines` with line breaks. */
export function joinLines(...lines: OptionalText[]): string {
  return lines.filter(Boolean).join('\n');
}
