import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';
import { usePaymentsMessages } from './messages';
import { PayDialog } from './PayDialog';

interface PayButtonProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  /** Only displayed. The server computes the amount from the charges. */
  amount: number;
  /** Defaults to every open charge. */
  chargeIds?: string[];
}

export function PayButton({
  amount,
  chargeIds,
  label,
  variant = 'filled',
  ...buttonProps
}: PayButtonProps): ReactElement {
  const t = usePaymentsMessages();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...buttonProps} variant={variant} label={label ?? t('pay')} onPress={() => setIsOpen(true)} />
      {isOpen && <PayDialog amount={amount} chargeIds={chargeIds} onClose={() => setIsOpen(false)} />}
    </>
  );
}
