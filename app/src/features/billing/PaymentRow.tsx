import type { Payment } from '@attendance/contract';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement, ReactNode } from 'react';
import { joinDetails, useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/list/ListRow';
import { AmountText } from './AmountText';
import { useBillingMessages } from './messages';
import { usePaymentTitle } from './usePaymentTitle';

const STATUS_BADGES = {
  pending: { tone: 'warning', icon: Clock },
  succeeded: { tone: 'positive', icon: Check },
  failed: { tone: 'negative', icon: CircleX },
  voided: { tone: 'neutral', icon: Ban },
} as const;

/** Cash and transfers are recorded only once received, so their usual status needs no badge. */
export function hasPaymentBadges({ method, status }: Payment): boolean {
  return method === 'online' || status !== 'succeeded';
}

export function PaymentBadges({ payment }: { payment: Payment }): ReactElement {
  const t = useBillingMessages();
  return (
    <>
      <Badge {...STATUS_BADGES[payment.status]} label={t(payment.status)} />
      {payment.isSandbox && <Badge tone="warning" icon={FlaskConical} label={t('sandbox')} />}
    </>
  );
}

interface PaymentRowProps {
  payment: Payment;
  showsPayer?: boolean;
  onPress?: () => void;
  /** Further badges. */
  children?: ReactNode;
}

export function PaymentRow({ payment, showsPayer, onPress, children }: PaymentRowProps): ReactElement {
  const { formatDate } = useFormatters();
  const getPaymentTitle = usePaymentTitle();
  const title = getPaymentTitle(payment);
  return (
    <ListRow
      title={showsPayer ? payment.guardianName : title}
      subtitle={joinDetails(showsPayer && title, formatDate(payment.date))}
      onPress={onPress}
      trailing={
        <AmountText
          amount={payment.amount}
          isStruckThrough={payment.status === 'failed' || payment.status === 'voided'}
        />
      }
    >
      {hasPaymentBadges(payment) && (
        <>
          <PaymentBadges payment={payment} />
          {children}
        </>
      )}
    </ListRow>
  );
}
