import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Notice } from '../../../ui/Notice';
import { UnassignedTransfersNotice } from '../../bankStatements/UnassignedTransfersNotice';
import { UnbilledMonthNotice } from '../../tuition/UnbilledMonthNotice';
import { useAdminBillingMessages } from './messages';

export function BillingAlerts(): ReactElement {
  const t = useAdminBillingMessages();
  const { openScreen, setParams } = useScreenNavigation();
  const { data: alerts } = useApiQuery('getBillingAlerts', {});

  return (
    <>
      {alerts && alerts.flaggedCount > 0 && (
        <Notice
          tone="warning"
          title={t('flaggedCount', { count: alerts.flaggedCount })}
          action={{ label: t('review'), onPress: () => setParams({ view: 'flagged' }) }}
        />
      )}
      <UnassignedTransfersNotice />
      <UnbilledMonthNotice />
      {alerts && !alerts.hasAccountNumber && (
        <Notice
          icon={Landmark}
          title={t('noAccountNumber')}
          action={{ label: t('addAccountNumber'), onPress: () => openScreen('BillingSettings') }}
        />
      )}
    </>
  );
}
