import type { Balance } from '@attendance/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Icon } from '../../../ui/Icon';
import { Card } from '../../../ui/layout/Card';
import { Row } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Text } from '../../../ui/Text';
import { size } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import { BalanceBadges } from '../../billing/BalancePanel';
import { useBillingMessages } from '../../billing/messages';
import { PayButton } from '../../payments/PayButton';

export function HomeBalance({ balance }: { balance: Balance }): ReactElement {
  const t = useBillingMessages();
  const { formatAmount, formatDate } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const { dueAmount, overdueAmount, firstDueDate } = balance;

  if (dueAmount === 0) {
    return (
      <List>
        <ListRow
          leading={<Icon source={CircleCheck} color="positive" />}
          title={t('allPaid')}
          subtitle={balance.balance > 0 ? `${t('credit')} ${formatAmount(balance.balance)}` : null}
          onPress={() => openScreen('Payments')}
        />
      </List>
    );
  }
  const dueDateText =
    overdueAmount === 0 && firstDueDate && t('dueOn', { date: formatDate(firstDueDate, 'short') });
  return (
    <Card>
      <Row wraps>
        <Touchable style={styles.amount} onPress={() => openScreen('Payments')}>
          <Text variant="secondary" color="muted">
            {joinDetails(t('toPay'), dueDateText)}
          </Text>
          <Text variant="title">{formatAmount(dueAmount)}</Text>
        </Touchable>
        <PayButton amount={dueAmount} />
      </Row>
      <BalanceBadges balance={balance} />
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { flexGrow: 1, flexBasis: 160, minHeight: size.target } });
