import { sumUnpaidAmounts, type Charge } from '@attendance/contract';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/list/ListRow';
import { AmountText } from './AmountText';
import { useBillingMessages } from './messages';
import { useChargeTitle } from './useChargeTitle';

const STATUS_BADGES = {
  open: { tone: 'accent', icon: Clock },
  overdue: { tone: 'negative', icon: CircleAlert },
  paid: { tone: 'positive', icon: Check },
  cancelled: { tone: 'neutral', icon: Ban },
} as const;

export function ChargeStatusBadge({ charge }: { charge: Charge }): ReactElement {
  const t = useBillingMessages();
  const { formatDate } = useFormatters();
  const status = charge.isOverdue ? 'overdue' : charge.status;
  return (
    <Badge {...STATUS_BADGES[status]} label={t(status, { date: formatDate(charge.dueDate, 'short') })} />
  );
}

export function ChargeRow({ charge, onPress }: { charge: Charge; onPress?: () => void }): ReactElement {
  const t = useBillingMessages();
  const getChargeTitle = useChargeTitle();
  const { formatAmount } = useFormatters();
  const isPartlyPaid = charge.status === 'open' && charge.paidAmount > 0;
  return (
    <ListRow
      title={charge.childName}
      subtitle={getChargeTitle(charge)}
      onPress={onPress}
      trailing={
        <AmountText
          amount={charge.amount}
          isStruckThrough={charge.status === 'cancelled'}
          caption={isPartlyPaid && t('remainingAmount', { amount: formatAmount(sumUnpaidAmounts([charge])) })}
        />
      }
    >
      <ChargeStatusBadge charge={charge} />
    </ListRow>
  );
}
