import type { Payment } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Stack } from '../../../ui/layout/Stack';
import { spacing } from '../../../ui/theme/tokens';
import { RetryPaymentButton } from '../../payments/RetryPaymentButton';
import { PaymentRow } from '../PaymentRow';

export function OwnPaymentRow({
  payment,
  isUnsettled,
}: {
  payment: Payment;
  isUnsettled: boolean;
}): ReactElement {
  const { openScreen } = useScreenNavigation();
  const isOnline = payment.method === 'online';
  return (
    <>
      <PaymentRow
        payment={payment}
        onPress={isOnline ? () => openScreen('PaymentStatus', { paymentId: payment.id }) : undefined}
      />
      {isUnsettled && payment.status === 'failed' && (
        <Stack style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.lg }}>
          <RetryPaymentButton paymentId={payment.id} />
        </Stack>
      )}
    </>
  );
}
