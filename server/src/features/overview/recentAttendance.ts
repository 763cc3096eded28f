import { addDays, calculatePercent, getWeekStart, type Dashboard } from '@attendance/contract';
import { sql, type QueryCreator, type RawBuilder } from 'kysely';
import type { SchoolScope } from '../../core/access/schoolScope';
import type { DB } from '../../core/db/schema.generated';

const FIGURE_DAY_COUNT = 30;
const CHART_WEEK_COUNT = 6;

interface RecentDay {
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

/** Defines `recent_attendance`, the counted records of the chart's weeks by date, so that they are read once. */
export function withRecentAttendance({
  db,
  now,
  today,
}: SchoolScope): QueryCreator<DB & { recentAttendance: RecentDay }> {
  return db.with(
    'recentAttendance',
    () => sql<RecentDay>`(
      select date,
        coalesce(array_agg(child_id) filter (where is_attended), '{}') as attended_child_ids,
        coalesce(array_agg(child_id) filter (where not is_attended), '{}') as missed_child_ids
      from counted_attendance(${now})
      where date between ${getChartFirstDate(today)} and ${today}
      group by date
    )`,
  );
}

/** Requires `withRecentAttendance`. */
export const dailyAttendance: RawBuilder<DailyAttendance> = sql`(
  select date, cardinality(attended_child_ids) as attended_count,
    cardinality(attended_child_ids) + cardinality(missed_child_ids) as marked_count
  from recent_attendance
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
