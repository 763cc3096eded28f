import type { FamilyArrears } from '@attendance/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { joinDetails } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Button } from '../../../ui/Button';
import { SearchInput } from '../../../ui/controls/SearchInput';
import { PagedList } from '../../../ui/list/VirtualList';
import { SplitView } from '../../../ui/screen/SplitView';
import { useLayout } from '../../../ui/theme/useLayout';
import { ArrearsRow } from './ArrearsRow';
import { BillingAlerts } from './BillingAlerts';
import { useAdminBillingMessages } from './messages';
import { RecordPaymentDialog } from './RecordPaymentDialog';
import { StatementList } from './StatementList';
import { TotalsCard } from './TotalsCard';
import { useSendReminders } from './useSendReminders';

/** The totals of the whole school, whatever the search. */
function ArrearsTotals(): ReactElement | null {
  const t = useAdminBillingMessages();
  const sendReminders = useSendReminders();
  const { data: arrears } = useApiPagedQuery('listArrears', { search: '' });
  if (!arrears?.familyCount) {
    return null;
  }
  return (
    <TotalsCard
      label={joinDetails(t('totalArrears'), t('familyCount', { count: arrears.familyCount }))}
      amount={arrears.totalAmount}
    >
      <Button icon={BellRing} label={t('remindAll')} onPress={() => sendReminders()} />
    </TotalsCard>
  );
}

export function ArrearsView(): ReactElement {
  const t = useAdminBillingMessages();
  const common = useCommonMessages();
  const { isWide } = useLayout();
  const { date: today } = useSchoolTime();
  const { openScreen } = useScreenNavigation();
  const [search, setSearch] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [payingFamily, setPayingFamily] = useState<FamilyArrears | null>(null);
  const query = useApiPagedQuery('listArrears', { search });

  // The first family is selected once, so that its statement stays open after it has paid.
  const firstFamily = query.data?.items[0];
  if (selectedId === null && firstFamily) {
    setSelectedId(firstFamily.guardianId);
  }

  function openStatement({ guardianId }: FamilyArrears): void {
    if (isWide) {
      setSelectedId(guardianId);
    } else {
      openScreen('Statement', { guardianId });
    }
  }

  const list = (
    <PagedList
      query={query}
      header={
        <>
          <BillingAlerts />
          <ArrearsTotals />
          <SearchInput label={t('searchFamilies')} onSearch={setSearch} />
        </>
      }
      getKey={(family) => family.guardianId}
      renderRow={(family) => (
        <ArrearsRow
          family={family}
          today={today}
          isSelected={isWide && family.guardianId === selectedId}
          onPress={() => openStatement(family)}
          onRecord={() => setPayingFamily(family)}
        />
      )}
      empty={
        search
          ? { icon: SearchX, title: common('noResults') }
          : { icon: CircleCheck, title: t('noArrears'), message: t('noArrearsHint') }
      }
    />
  );
  return (
    <>
      <SplitView
        list={list}
        detail={selectedId ? <StatementList key={selectedId} guardianId={selectedId} /> : null}
      />
      {payingFamily && (
        <RecordPaymentDialog
          guardianId={payingFamily.guardianId}
          defaultAmount={payingFamily.amount}
          onClose={() => setPayingFamily(null)}
        />
      )}
    </>
  );
}
