import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';
import { usePaymentsMessages } from './messages';
import { openPayDialog, type PaymentSelection } from './payDialogStore';

type PayButtonProps = PaymentSelection & Partial<Omit<ButtonProps, 'onPress'>>;

export function PayButton({
  amount,
  chargeIds,
  label,
  variant = 'filled',
  ...buttonProps
}: PayButtonProps): ReactElement {
  const t = usePaymentsMessages();
  return (
    <Button
      {...buttonProps}
      variant={variant}
      label={label ?? t('pay')}
      onPress={() => openPayDialog({ amount, chargeIds })}
    />
  );
}
