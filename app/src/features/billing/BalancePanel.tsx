import type { Balance } from '@attendance/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { joinDetails, useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { HeroCard } from '../../ui/layout/Card';
import { Row, Stack } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { useBillingMessages } from './messages';

function getBalanceStatus({ balance }: Balance): 'toPay' | 'credit' | 'allPaid' {
  if (balance === 0) {
    return 'allPaid';
  }
  return balance < 0 ? 'toPay' : 'credit';
}

export function BalanceBadges({ balance }: { balance: Balance }): ReactElement | null {
  const t = useBillingMessages();
  const { formatAmount } = useFormatters();
  const { overdueAmount, pendingAmount } = balance;
  if (overdueAmount === 0 && pendingAmount === 0) {
    return null;
  }
  return (
    <Row wraps gap="xs">
      {overdueAmount > 0 && (
        <Badge
          tone="negative"
          icon={CircleAlert}
          label={t('overdueAmount', { amount: formatAmount(overdueAmount) })}
        />
      )}
      {pendingAmount > 0 && (
        <Badge
          tone="warning"
          icon={Clock}
          label={t('pendingAmount', { amount: formatAmount(pendingAmount) })}
        />
      )}
    </Row>
  );
}

/** `children` are the panel's buttons. */
export function BalancePanel({
  balance,
  children,
}: {
  balance: Balance;
  children?: ReactNode;
}): ReactElement {
  const t = useBillingMessages();
  const { formatAmount, formatDate } = useFormatters();
  const { overdueAmount, firstDueDate } = balance;
  const status = getBalanceStatus(balance);
  return (
    <HeroCard>
      <Stack gap="none">
        <Text isStrong color="onHeroMuted">
          {t(status)}
        </Text>
        <Text variant="figure" color="onHero">
          {formatAmount(Math.abs(balance.balance))}
        </Text>
        <Text variant="secondary" color="onHeroMuted">
          {joinDetails(
            t('balanceAmount', { amount: (status === 'credit' ? '+' : '') + formatAmount(balance.balance) }),
            overdueAmount === 0 && firstDueDate && t('dueOn', { date: formatDate(firstDueDate, 'short') }),
            status === 'credit' && t('creditHint'),
          )}
        </Text>
      </Stack>
      <BalanceBadges balance={balance} />
      {children}
    </HeroCard>
  );
}
