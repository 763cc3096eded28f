import type { Dashboard } from '@attendance/contract';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Badge } from '../../../ui/Badge';
import { Section } from '../../../ui/layout/Section';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { Notice } from '../../../ui/Notice';
import { useDashboardMessages } from './messages';

export function AttentionSection({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const t = useDashboardMessages();
  const { formatAmount } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const rows = [
    {
      value: dashboard.pendingRequestCount,
      icon: UserPlus,
      title: t('pendingRequests'),
      subtitle: t('requestsHint'),
      onPress: () => openScreen('Requests'),
    },
    {
      value: dashboard.offerCount,
      icon: Hourglass,
      title: t('offers'),
      subtitle: t('offersHint'),
      onPress: () => openScreen('Requests'),
    },
    {
      value: dashboard.arrearsAmount,
      icon: Wallet,
      title: t('arrears'),
      subtitle: t('arrearsHint'),
      trailing: <Badge tone="negative" label={formatAmount(dashboard.arrearsAmount)} />,
      onPress: () => openScreen('Billing', { view: 'arrears' }),
    },
    {
      value: dashboard.flaggedPaymentCount,
      icon: Flag,
      title: t('flaggedPayments'),
      subtitle: t('flaggedPaymentsHint'),
      onPress: () => openScreen('Billing', { view: 'flagged' }),
    },
    {
      value: dashboard.unmarkedClassCount,
      icon: ClipboardX,
      title: t('unmarkedClasses'),
      subtitle: t('unmarkedClassesHint'),
      onPress: () => openScreen('UnmarkedClasses'),
    },
    {
      value: dashboard.absenteeCount,
      icon: UserX,
      title: t('absentees'),
      subtitle: t('absenteesHint'),
      onPress: () => openScreen('Absentees'),
    },
  ].filter((row) => row.value > 0);
  return (
    <Section title={t('attention')}>
      {rows.length === 0 ? (
        <Notice tone="positive" title={t('nothingToDo')} />
      ) : (
        <List>
          {rows.map(({ value, ...row }) => (
            <ListRow key={row.title} trailing={<Badge tone="warning" label={String(value)} />} {...row} />
          ))}
        </List>
      )}
    </Section>
  );
}
