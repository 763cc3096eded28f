import type { MonthTotals } from '@attendance/contract';
import type { ReactElement, ReactNode } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { MonthStepper } from '../../../ui/controls/MonthStepper';
import { ScrollContent } from '../../../ui/screen/Screen';
import { SplitView } from '../../../ui/screen/SplitView';
import { QueryView } from '../../../ui/state/QueryView';
import { useLayout } from '../../../ui/theme/useLayout';

export interface MonthViewProps {
  month: string;
  onMonthChange: (month: string) => void;
}

interface MonthLayoutProps extends MonthViewProps {
  renderTotals: (totals: MonthTotals) => ReactElement;
  /** Renders the list, whose header starts with `monthHeader`. */
  children: (monthHeader: ReactNode) => ReactElement;
}

/** A month's list with its totals: beside the list on a wide screen, above it on a phone. */
export function MonthLayout({
  month,
  onMonthChange,
  renderTotals,
  children,
}: MonthLayoutProps): ReactElement {
  const { isWide } = useLayout();
  const query = useApiQuery('getMonthTotals', { month });
  const monthHeader = (
    <>
      <MonthStepper month={month} onChange={onMonthChange} />
      {!isWide && query.data && renderTotals(query.data)}
    </>
  );
  return (
    <SplitView
      list={children(monthHeader)}
      detail={
        <ScrollContent>
          <QueryView query={query}>{renderTotals}</QueryView>
        </ScrollContent>
      }
    />
  );
}
