import type { StatementEntry } from '@attendance/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery, useApiQuery } from '../../../api/useApiQuery';
import { joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/layout/Section';
import { ListRow } from '../../../ui/list/ListRow';
import { PagedList } from '../../../ui/list/VirtualList';
import { AmountText } from '../AmountText';
import { useChargeTitle } from '../useChargeTitle';
import { ChargeStatusBadge } from '../ChargeRow';
import { FamilyBalanceCard } from '../FamilyBalanceCard';
import { hasPaymentBadges, PaymentBadges } from '../PaymentRow';
import { usePaymentTitle } from '../usePaymentTitle';
import { ChargeDialog } from './ChargeDialog';
import { useAdminBillingMessages } from './messages';
import { PaymentDialog } from './PaymentDialog';

interface StatementRowProps {
  guardianId: string;
  entry: StatementEntry;
  onPress: () => void;
}

function StatementRow({ guardianId, entry, onPress }: StatementRowProps): ReactElement {
  const t = useAdminBillingMessages();
  const getChargeTitle = useChargeTitle();
  const { formatAmount, formatDate } = useFormatters();
  const getPaymentTitle = usePaymentTitle();
  const { charge, payment, change, date, balanceAfter } = entry;
  const amountProps = {
    isSigned: true,
    isStruckThrough: change === 0 && payment?.status !== 'pending',
    caption: t('balanceAfter', { amount: formatAmount(balanceAfter) }),
  };
  return (
    <>
      {charge && (
        <ListRow
          title={getChargeTitle(charge)}
          subtitle={joinDetails(formatDate(date), charge.childName)}
          trailing={<AmountText {...amountProps} amount={change || -charge.amount} />}
          onPress={onPress}
        >
          {charge.status !== 'paid' && <ChargeStatusBadge charge={charge} />}
        </ListRow>
      )}
      {payment && (
        <ListRow
          title={getPaymentTitle(payment)}
          subtitle={joinDetails(formatDate(date), payment.guardianId !== guardianId && payment.guardianName)}
          trailing={
            <AmountText
              {...amountProps}
              amount={change || payment.amount}
              color={change > 0 ? 'positive' : 'muted'}
            />
          }
          onPress={onPress}
        >
          {hasPaymentBadges(payment) && <PaymentBadges payment={payment} />}
        </ListRow>
      )}
    </>
  );
}

function StatementHeader({ guardianId }: { guardianId: string }): ReactElement | null {
  const t = useAdminBillingMessages();
  const { openScreen } = useScreenNavigation();
  const { data: billing } = useApiQuery('getGuardianBilling', { guardianId });
  if (!billing) {
    return null;
  }
  return (
    <Section
      title={billing.guardianName}
      description={t('transferReference', { reference: billing.transferReference })}
      action={
        <Button
          variant="plain"
          label={t('openFamily')}
          onPress={() => openScreen('FamilyDetail', { guardianId })}
        />
      }
    >
      <FamilyBalanceCard guardianId={guardianId} isStatementLinkHidden />
    </Section>
  );
}

export function StatementList({ guardianId }: { guardianId: string }): ReactElement {
  const t = useAdminBillingMessages();
  const query = useApiPagedQuery('listStatementEntries', { guardianId });
  const [openEntry, setOpenEntry] = useState<StatementEntry | null>(null);
  return (
    <>
      <PagedList
        query={query}
        header={<StatementHeader guardianId={guardianId} />}
        getKey={(entry) => entry.id}
        renderRow={(entry) => (
          <StatementRow guardianId={guardianId} entry={entry} onPress={() => setOpenEntry(entry)} />
        )}
        empty={{ icon: ScrollText, title: t('emptyStatement') }}
      />
      {openEntry?.charge && <ChargeDialog charge={openEntry.charge} onClose={() => setOpenEntry(null)} />}
      {openEntry?.payment && <PaymentDialog payment={openEntry.payment} onClose={() => setOpenEntry(null)} />}
    </>
  );
}
