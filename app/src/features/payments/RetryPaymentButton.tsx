import { sumUnpaidAmounts } from '@attendance/contract';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import type { ButtonProps } from '../../ui/Button';
import { usePaymentsMessages } from './messages';
import { PayButton } from './PayButton';

interface RetryPaymentButtonProps extends Pick<ButtonProps, 'variant'> {
  paymentId: string;
}

/** Pays what is still open of a payment's charges. Renders nothing once they are all covered. */
export function RetryPaymentButton({
  paymentId,
  variant = 'tinted',
}: RetryPaymentButtonProps): ReactElement | null {
  const t = usePaymentsMessages();
  const { data: payment } = useApiQuery('getOnlinePayment', { paymentId });
  const openCharges = payment?.charges.filter(({ status }) => status === 'open') ?? [];
  if (openCharges.length === 0) {
    return null;
  }
  return (
    <PayButton
      label={t('retry')}
      icon={RotateCw}
      variant={variant}
      amount={sumUnpaidAmounts(openCharges)}
      chargeIds={openCharges.map(({ id }) => id)}
    />
  );
}
