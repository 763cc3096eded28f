import { addDays, calculatePercent, getWeekStart, type Dashboard } from '@attendance/contract';
import { sql, type QueryCreator, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { DB } from '../../core/db/schema.generated';

const FIGURE_DAY_COUNT = 30;
const CHART_WEEK_COUNT = 6;

interface RecentClass {
  date: string;
  attendedChildIds: string[];
  missedChildIds: string[];
}

interface DailyAttendance {
  date: string;
  attendedCount: number;
  markedCount: number;
}

/** The first date of the attendance figure, whose period ends with `today`. */
export function getFigureFirstDate(today: string): string {
  return addDays(today, 1 - FIGURE_DAY_COUNT);
}

function getChartFirstDate(today: string): string {
  return addDays(getWeekStart(today), -7 * (CHART_WEEK_COUNT - 1));
}

/** Defines `recent_attendance`, the classes of the chart's weeks, so that they are read once. */
export function withRecentAttendance({
  db,
  now,
  today,
}: SchoolScope): QueryCreator<DB & { recentAttendance: RecentClass }> {
  return db.with(
    'recentAttendance',
    () => sql<RecentClass>`(
      select date, attended_child_ids, missed_child_ids from counted_class_attendance(${now})
      where date between ${getChartFirstDate(today)} and ${today}
    )`,
  );
}

/** Aggregates over rows of `counted_class_attendance`. */
export const ATTENDANCE_COUNTS = sql`sum(cardinality(attended_child_ids)) as attended_count,
  sum(cardinality(attended_child_ids) + cardinality(missed_child_ids)) as marked_count`;

/** Requires `withRecentAttendance`. */
export const dailyAttendance: RawBuilder<DailyAttendance> = sql`(
  select date, ${ATTENDANCE_COUNTS} from recent_attendance group by date
)`;

function calculateTotalPercent(days: DailyAttendance[]): number | null {
  return calculatePercent(
    days.reduce((sum, day) => sum + day.attendedCount, 0),
    days.reduce((sum, day) => sum + day.markedCount, 0),
  );
}

export function summarizeAttendance(
  days: DailyAttendance[],
  today: string,
): Pick<Dashboard, 'attendancePercent' | 'weeklyAttendance'> {
  const figureFirstDate = getFigureFirstDate(today);
  const chartFirstDate = getChartFirstDate(today);
  return {
    attendancePercent: calculateTotalPercent(days.filter(({ date }) => date >= figureFirstDate)),
    weeklyAttendance: Array.from({ length: CHART_WEEK_COUNT }, (_, weekIndex) => {
      const firstDate = addDays(chartFirstDate, 7 * weekIndex);
      const lastDate = addDays(firstDate, 6);
      const weekDays = days.filter(({ date }) => date >= firstDate && date <= lastDate);
      return { firstDate, percent: calculateTotalPercent(weekDays) };
    }),
  };
}
