import { sumUnpaidAmounts, type GuardianBilling } from '@attendance/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { toggleItem } from '../../../ui/controls/toggleItem';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { EmptyState } from '../../../ui/state/EmptyState';
import { PayButton } from '../../payments/PayButton';
import { BalancePanel } from '../BalancePanel';
import { ChargeChecklist } from '../ChargeChecklist';
import { useBillingMessages } from '../messages';
import { TransferDetails } from '../TransferDetails';
import { OwnPaymentRow } from './OwnPaymentRow';

export function DueCharges({ billing }: { billing: GuardianBilling }): ReactElement {
  const t = useBillingMessages();
  const { formatAmount } = useFormatters();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const { balance, openCharges, unsettledPayments, transfer } = billing;
  const selectedCharges = openCharges.filter(({ id }) => !excludedIds.includes(id));
  const selectedIds = selectedCharges.map(({ id }) => id);
  const isPartial = selectedCharges.length < openCharges.length;
  const amount = isPartial ? sumUnpaidAmounts(selectedCharges) : balance.dueAmount;
  return (
    <>
      <BalancePanel balance={balance}>
        {openCharges.length > 0 && (
          <PayButton
            variant="highlight"
            amount={amount}
            isDisabled={amount === 0}
            {...(isPartial && {
              chargeIds: selectedIds,
              label: t('payAmount', { amount: formatAmount(amount) }),
            })}
          />
        )}
      </BalancePanel>
      {unsettledPayments.length > 0 && (
        <Section title={t('unsettledPayments')}>
          <List>
            {unsettledPayments.map((payment) => (
              <OwnPaymentRow key={payment.id} payment={payment} isUnsettled />
            ))}
          </List>
        </Section>
      )}
      {openCharges.length > 0 ? (
        <Section
          title={t('openCharges')}
          description={openCharges.length > 1 ? t('chooseChargesHint') : undefined}
        >
          <ChargeChecklist
            openCharges={openCharges}
            selectedIds={selectedIds}
            onToggle={(chargeId) => setExcludedIds(toggleItem(excludedIds, chargeId))}
          />
        </Section>
      ) : (
        <EmptyState icon={CircleCheck} title={t('noCharges')} message={t('noChargesHint')} />
      )}
      {transfer && <TransferDetails amount={amount} />}
    </>
  );
}
