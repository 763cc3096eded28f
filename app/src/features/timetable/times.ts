const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

/** Converts HH:MM to minutes after midnight. */
export function toMinutes(time: string): number {
  return 60 * Number(time.slice(0, 2)) + Number(time.slice(3));
}

/** Converts minutes after midnight to HH:MM, at most 23:59. */
export function toTime(minutes: number): string {
  const clampedMinutes = Math.min(minutes, LAST_MINUTE_OF_DAY);
  return [Math.floor(clampedMinutes / 60), clampedMinutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function formatTimeRange({ startTime, endTime }: { startTime: string; endTime: string }): string {
  return `${startTime}–${endTime}`;
}
