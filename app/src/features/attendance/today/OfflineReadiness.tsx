import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useFormatters } from '../../../i18n/useFormatters';
import { useUserStores } from '../../../offline/useAttendanceQueue';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { useTeacherRostersQuery } from '../rosterQueries';
import { useTodayMessages } from './messages';

export function OfflineReadiness({ today }: { today: string }): ReactElement {
  const t = useTodayMessages();
  const { formatDate } = useFormatters();
  const lastDate = useTeacherRostersQuery().data?.lastDate;
  const isStored = useStore(
    useUserStores().storedRouteNames,
    (names) => names.includes('listTeacherRosters') && names.includes('getTeacherSchedule'),
  );
  const isReady = isStored && lastDate !== undefined && lastDate >= today;
  return (
    <Row justify="center">
      <Icon source={isReady ? CircleCheck : CloudDownload} color={isReady ? 'positive' : 'muted'} size={16} />
      <Text variant="secondary" color="muted">
        {isReady ? t('readyOffline', { date: formatDate(lastDate, 'short') }) : t('notReadyOffline')}
      </Text>
    </Row>
  );
}
