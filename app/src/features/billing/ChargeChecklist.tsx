import { sumUnpaidAmounts, type Charge } from '@attendance/contract';
import type { ReactElement } from 'react';
import { joinDetails, useFormatters } from '../../i18n/useFormatters';
import { CheckRow } from '../../ui/controls/CheckRow';
import { List } from '../../ui/list/List';
import { AmountText } from './AmountText';
import { useBillingMessages } from './messages';
import { useChargeTitle } from './useChargeTitle';

interface ChargeChecklistProps {
  openCharges: Charge[];
  selectedIds: string[];
  onToggle: (chargeId: string) => void;
}

export function ChargeChecklist({ openCharges, selectedIds, onToggle }: ChargeChecklistProps): ReactElement {
  const t = useBillingMessages();
  const getChargeTitle = useChargeTitle();
  const { formatAmount, formatDate } = useFormatters();
  return (
    <List>
      {openCharges.map((charge) => (
        <CheckRow
          key={charge.id}
          label={charge.childName}
          description={joinDetails(
            getChargeTitle(charge),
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
