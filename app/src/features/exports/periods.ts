import { addDays, addMonths, getMonth } from '@attendance/contract';

export const PERIOD_NAMES = ['currentMonth', 'previousMonth', 'schoolYear'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

interface Period {
  firstDate: string;
  lastDate: string;
}

const MONTHS_BEFORE_SEPTEMBER = 8;

function buildPeriod(firstMonth: string, monthCount: number): Period {
  return { firstDate: `${firstMonth}-01`, lastDate: addDays(`${addMonths(firstMonth, monthCount)}-01`, -1) };
}

export function getPeriods(today: string): Record<PeriodName, Period> {
  const month = getMonth(today);
  const firstYear = addMonths(month, -MONTHS_BEFORE_SEPTEMBER).slice(0, 4);
  return {
    currentMonth: buildPeriod(month, 1),
    previousMonth: buildPeriod(addMonths(month, -1), 1),
    schoolYear: buildPeriod(`${firstYear}-09`, 12),
  };
}
