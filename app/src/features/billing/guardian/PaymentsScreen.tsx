import type { Payment } from '@attendance/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useSectionLabel } from '../../../navigation/sectionLabels';
import { useScreenNavigation, useScreenParams } from '../../../navigation/useScreenNavigation';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { PagedList } from '../../../ui/list/VirtualList';
import { Screen } from '../../../ui/screen/Screen';
import { QueryView } from '../../../ui/state/QueryView';
import { useBillingMessages } from '../messages';
import { useOwnBilling } from '../useOwnBilling';
import { ChargeHistory } from './ChargeHistory';
import { DueCharges } from './DueCharges';
import { OwnPaymentRow } from './OwnPaymentRow';

const VIEWS = ['due', 'charges', 'transactions'] as const;

function TransactionHistory({ unsettledPayments }: { unsettledPayments: Payment[] }): ReactElement {
  const t = useBillingMessages();
  const query = useApiPagedQuery('listOwnPayments', {});
  return (
    <PagedList
      query={query}
      getKey={(payment) => payment.id}
      renderRow={(payment) => (
        <OwnPaymentRow
          payment={payment}
          isUnsettled={unsettledPayments.some(({ id }) => id === payment.id)}
        />
      )}
      empty={{ icon: ArrowLeftRight, title: t('noTransactions'), message: t('noTransactionsHint') }}
    />
  );
}

export function PaymentsScreen(): ReactElement {
  const t = useBillingMessages();
  const getSectionLabel = useSectionLabel();
  const common = useCommonMessages();
  const { setParams } = useScreenNavigation();
  const params = useScreenParams<'Payments'>();
  const query = useOwnBilling();
  const view = VIEWS.find((name) => name === params.view) ?? 'due';
  return (
    <Screen
      title={getSectionLabel('Payments')}
      scrolls={view === 'due'}
      toolbar={
        <SegmentedControl
          label={common('view')}
          options={VIEWS.map((value) => ({ value, label: t(value) }))}
          value={view}
          onChange={(value) => setParams({ view: value })}
        />
      }
    >
      {view === 'due' && (
        <QueryView query={query}>
          {/* The key resets the selection after a payment. */}
          {(billing) => <DueCharges key={billing.balance.dueAmount} billing={billing} />}
        </QueryView>
      )}
      {view === 'charges' && <ChargeHistory />}
      {view === 'transactions' && (
        <TransactionHistory unsettledPayments={query.data?.unsettledPayments ?? []} />
      )}
    </Screen>
  );
}
