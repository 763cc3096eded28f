import type { Balance } from '@attendance/contract';
import type { ReactElement } from 'react';
import { PayButton } from '../payments/PayButton';
import { BalancePanel } from './BalancePanel';

/** The signed-in guardian's balance, with the button that pays all of it. */
export function BalanceCard({ balance }: { balance: Balance }): ReactElement {
  return (
    <BalancePanel balance={balance}>
      {balance.dueAmount > 0 && <PayButton variant="highlight" amount={balance.dueAmount} />}
    </BalancePanel>
  );
}
