import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useFormatters } from '../../i18n/useFormatters';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Notice } from '../../ui/Notice';
import { useTransferMessages } from './messages';

export function UnassignedTransfersNotice(): ReactElement | null {
  const t = useTransferMessages();
  const { formatAmount } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const { data: summary } = useApiQuery('getTransferSummary', {});
  if (!summary || summary.unassignedCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Landmark}
      title={t('unassignedCount', { count: summary.unassignedCount })}
      message={t('unassignedAmount', { amount: formatAmount(summary.unassignedAmount) })}
      action={{ label: t('assignTransfers'), onPress: () => openScreen('Transfers') }}
    />
  );
}
