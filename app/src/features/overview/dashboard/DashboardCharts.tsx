import type { Dashboard } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useLanguage } from '../../../i18n/defineMessages';
import { formatPercent, useFormatters } from '../../../i18n/useFormatters';
import { Stack } from '../../../ui/layout/Stack';
import { BarChart } from './BarChart';
import { useDashboardMessages } from './messages';

const GROSZE_PER_ZLOTY = 100;
const GROSZE_PER_THOUSAND = 1000 * GROSZE_PER_ZLOTY;

function AttendanceChart({ weeks }: { weeks: Dashboard['weeklyAttendance'] }): ReactElement {
  const t = useDashboardMessages();
  const { formatDate } = useFormatters();
  const bars = weeks.map(({ firstDate, percent }) => ({
    value: percent ?? 0,
    valueLabel: formatPercent(percent),
    axisLabel: formatDate(firstDate, 'short'),
    description: `${t('weekOf', { date: formatDate(firstDate) })}: ${formatPercent(percent)}`,
  }));
  return <BarChart title={t('weeklyAttendance')} bars={bars} maxValue={100} />;
}

function RevenueChart({ months }: { months: Dashboard['monthlyRevenue'] }): ReactElement {
  const t = useDashboardMessages();
  const language = useLanguage();
  const { formatAmount, formatDate } = useFormatters();
  const maxAmount = Math.max(...months.map(({ amount }) => amount));
  // A label has room for four digits.
  const isInThousands = maxAmount >= 10 * GROSZE_PER_THOUSAND;

  function formatLabel(amount: number): string {
    return isInThousands
      ? (amount / GROSZE_PER_THOUSAND).toLocaleString(language, { maximumFractionDigits: 1 })
      : String(Math.round(amount / GROSZE_PER_ZLOTY));
  }

  const bars = months.map(({ month, amount }) => ({
    value: amount,
    valueLabel: formatLabel(amount),
    axisLabel: formatDate(month, 'monthAbbreviation'),
    description: `${formatDate(month, 'month')}: ${formatAmount(amount)}`,
  }));
  return (
    <BarChart
      title={t('monthlyRevenue')}
      unit={t(isInThousands ? 'thousandsUnit' : 'currencyUnit')}
      bars={bars}
      maxValue={maxAmount}
    />
  );
}

export function DashboardCharts({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { weeklyAttendance, monthlyRevenue } = dashboard;
  const hasData =
    weeklyAttendance.some(({ percent }) => percent !== null) ||
    monthlyRevenue.some(({ amount }) => amount !== 0);
  if (!hasData) {
    return null;
  }
  return (
    <Stack>
      <AttendanceChart weeks={weeklyAttendance} />
      <RevenueChart months={monthlyRevenue} />
    </Stack>
  );
}
