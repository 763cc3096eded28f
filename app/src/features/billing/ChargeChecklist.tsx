import { formatChargeTitle, sumUnpaidAmounts, type Charge } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useLanguage } from '../../i18n/defineMessages';
import { joinDetails, useFormatters } from '../../i18n/useFormatters';
import { CheckRow } from '../../ui/controls/CheckRow';
import { List } from '../../ui/list/List';
import { AmountText } from './AmountText';
import { useBillingMessages } from './messages';

interface ChargeChecklistProps {
  openCharges: Charge[];
  selectedIds: string[];
  onToggle: (chargeId: string) => void;
}

export function ChargeChecklist({ openCharges, selectedIds, onToggle }: ChargeChecklistProps): ReactElement {
  const t = useBillingMessages();
  const language = useLanguage();
  const { formatAmount, formatDate } = useFormatters();
  return (
    <List>
      {openCharges.map((charge) => (
        <CheckRow
          key={charge.id}
          label={charge.childName}
          description={joinDetails(
            formatChargeTitle(charge, language),
            charge.paidAmount > 0 && t('paidAmount', { amount: formatAmount(charge.paidAmount) }),
          )}
          isChecked={selectedIds.includes(charge.id)}
          onChange={() => onToggle(charge.id)}
          trailing={
            <AmountText
              amount={sumUnpaidAmounts([charge])}
              color={charge.isOverdue ? 'negative' : 'text'}
              caption={t(charge.isOverdue ? 'overdue' : 'open', {
                date: formatDate(charge.dueDate, 'short'),
              })}
            />
          }
        />
      ))}
    </List>
  );
}
