import { CHARGE_STATUSES, type Charge, type MonthTotals } from '@attendance/contract';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Button } from '../../../ui/Button';
import { FilterSelect } from '../../../ui/controls/FilterSelect';
import { SearchInput } from '../../../ui/controls/SearchInput';
import { Columns } from '../../../ui/layout/Columns';
import { Row } from '../../../ui/layout/Stack';
import { PagedList } from '../../../ui/list/VirtualList';
import { ProgressBar } from '../../../ui/ProgressBar';
import { useGroupOptions } from '../../groups/useGroupOptions';
import { ChargeRow } from '../ChargeRow';
import { useBillingMessages } from '../messages';
import { ChargeDialog } from './ChargeDialog';
import { useAdminBillingMessages } from './messages';
import { MonthLayout, type MonthViewProps } from './MonthLayout';
import { TotalsCard } from './TotalsCard';

function ChargeTotalsCard({ totals, onAdd }: { totals: MonthTotals; onAdd: () => void }): ReactElement {
  const t = useAdminBillingMessages();
  const { openScreen } = useScreenNavigation();
  const paidAmount = totals.chargedAmount - totals.unpaidAmount;
  const parts = [
    { label: t('paid'), amount: paidAmount },
    { label: t('open'), amount: totals.unpaidAmount },
  ];
  return (
    <TotalsCard label={t('charged')} amount={totals.chargedAmount} parts={parts}>
      <ProgressBar label={t('paid')} tone="positive" value={paidAmount} max={totals.chargedAmount} />
      <Columns minColumnWidth={200} gap="sm">
        <Button
          icon={CalendarSync}
          label={t('monthlyCharges')}
          onPress={() => openScreen('MonthlyBilling')}
        />
        <Button icon={Plus} label={t('newCharge')} onPress={onAdd} />
      </Columns>
    </TotalsCard>
  );
}

export function ChargesView({ onAdd, ...monthProps }: MonthViewProps & { onAdd: () => void }): ReactElement {
  const t = useAdminBillingMessages();
  const billingText = useBillingMessages();
  const common = useCommonMessages();
  const groupOptions = useGroupOptions();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<Charge['status'] | null>(null);
  const [groupId, setGroupId] = useState<string | null>(null);
  const [openCharge, setOpenCharge] = useState<Charge | null>(null);
  const query = useApiPagedQuery('listCharges', { month: monthProps.month, search, status, groupId });
  const statusOptions = CHARGE_STATUSES.map((value) => ({ value, label: t(value) }));
  const empty =
    search || status || groupId
      ? { icon: SearchX, title: common('noResults') }
      : { icon: ReceiptText, title: billingText('noCharges'), message: t('noChargesHint') };
  return (
    <>
      <MonthLayout
        {...monthProps}
        renderTotals={(totals) => <ChargeTotalsCard totals={totals} onAdd={onAdd} />}
      >
        {(monthHeader) => (
          <PagedList
            query={query}
            header={
              <>
                {monthHeader}
                <SearchInput label={t('searchChildren')} onSearch={setSearch} />
                <Row wraps>
                  <FilterSelect
                    label={common('status')}
                    options={statusOptions}
                    value={status}
                    onChange={setStatus}
                  />
                  <FilterSelect
                    label={common('group')}
                    options={groupOptions}
                    value={groupId}
                    onChange={setGroupId}
                  />
                </Row>
              </>
            }
            getKey={(charge) => charge.id}
            renderRow={(charge) => <ChargeRow charge={charge} onPress={() => setOpenCharge(charge)} />}
            empty={empty}
          />
        )}
      </MonthLayout>
      {openCharge && <ChargeDialog charge={openCharge} onClose={() => setOpenCharge(null)} />}
    </>
  );
}
