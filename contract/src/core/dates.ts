// Plain dates are YYYY-MM-DD strings. Arithmetic uses UTC, so the device's time zone has no effect.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function isValidDate(value: string): boolean {
  // An impossible day either fails to parse or rolls over into the next month.
  return (
    /^(19|20)\d\d-(0[1-9]|1[0-2])-\d\d$/.test(value) &&
    new Date(value).getUTCDate() === Number(value.slice(8))
  );
}

export function countDaysBetween(firstDate: string, secondDate: string): number {
  return (Date.parse(secondDate) - Date.parse(firstDate)) / DAY_MS;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date: string): string {
  return addDays(date, 1 - getWeekday(date));
}

/** Returns YYYY-MM. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}
