import type { WeeklyTime } from '@attendance/contract';
import { capitalizeText, joinDetails, useFormatters } from '../../i18n/useFormatters';

type WeeklyInterval = Pick<WeeklyTime, 'weekday' | 'startTime' | 'endTime'>;

/** Returns a function that formats weekly times as "Mon, Thu 16:30–17:30 · Sat 10:00–11:00". */
export function useWeeklyTimesText(): (weeklyTimes: readonly WeeklyInterval[]) => string {
  const { formatWeekday } = useFormatters();
  return (weeklyTimes) => {
    const weekdaysByInterval = new Map<string, string[]>();
    for (const { weekday, startTime, endTime } of weeklyTimes) {
      const interval = `${startTime}–${endTime}`;
      const weekdayText = capitalizeText(formatWeekday(weekday, 'weekdayAbbreviation'));
      weekdaysByInterval.set(interval, [...(weekdaysByInterval.get(interval) ?? []), weekdayText]);
    }
    return joinDetails(
      ...[...weekdaysByInterval].map(([interval, weekdays]) => `${weekdays.join(', ')} ${interval}`),
    );
  };
}

/** Formats the distinct locations and rooms of `weeklyTimes` as "Mokotów, Sala Lustrzana". */
export function formatWeeklyRooms(weeklyTimes: readonly WeeklyTime[]): string {
  return joinDetails(
    ...new Set(weeklyTimes.map(({ locationName, roomName }) => `${locationName}, ${roomName}`)),
  );
}
