import type { MonthTotals, Payment } from '@attendance/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Button } from '../../../ui/Button';
import { SearchInput } from '../../../ui/controls/SearchInput';
import { PagedList } from '../../../ui/list/VirtualList';
import { useBillingMessages } from '../messages';
import { PaymentRow } from '../PaymentRow';
import { BillingAlerts } from './BillingAlerts';
import { useAdminBillingMessages } from './messages';
import { MonthLayout, type MonthViewProps } from './MonthLayout';
import { PaymentDialog } from './PaymentDialog';
import { TotalsCard } from './TotalsCard';

const REVENUE_METHODS = ['online', 'transfer', 'cash'] as const;

function RevenueCard({ totals }: { totals: MonthTotals }): ReactElement {
  const t = useAdminBillingMessages();
  const billingText = useBillingMessages();
  const { openScreen } = useScreenNavigation();
  const parts = [
    ...REVENUE_METHODS.map((method) => ({
      label: billingText(method),
      amount: totals.revenueByMethod[method],
    })),
    { label: t('sandboxRevenue'), amount: totals.sandboxRevenue },
  ];
  return (
    <TotalsCard label={t('revenue')} amount={totals.revenue} parts={parts}>
      <Button icon={FileUp} label={t('importStatement')} onPress={() => openScreen('StatementImport')} />
    </TotalsCard>
  );
}

export function PaymentsView(monthProps: MonthViewProps): ReactElement {
  const t = useAdminBillingMessages();
  const common = useCommonMessages();
  const [search, setSearch] = useState('');
  const [openPayment, setOpenPayment] = useState<Payment | null>(null);
  const query = useApiPagedQuery('listPayments', { month: monthProps.month, search });
  return (
    <>
      <MonthLayout {...monthProps} renderTotals={(totals) => <RevenueCard totals={totals} />}>
        {(monthHeader) => (
          <PagedList
            query={query}
            header={
              <>
                <BillingAlerts />
                {monthHeader}
                <SearchInput label={t('searchGuardians')} onSearch={setSearch} />
              </>
            }
            getKey={(payment) => payment.id}
            renderRow={(payment) => (
              <PaymentRow payment={payment} showsPayer onPress={() => setOpenPayment(payment)} />
            )}
            empty={
              search
                ? { icon: SearchX, title: common('noResults') }
                : { icon: Banknote, title: t('noPayments'), message: t('noPaymentsHint') }
            }
          />
        )}
      </MonthLayout>
      {openPayment && <PaymentDialog payment={openPayment} onClose={() => setOpenPayment(null)} />}
    </>
  );
}
