import { calculatePercent } from '@attendance/contract';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { formatPercent } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { ListRow } from '../../../ui/list/ListRow';
import { PagedList } from '../../../ui/list/VirtualList';
import { Screen } from '../../../ui/screen/Screen';
import { Text } from '../../../ui/Text';
import { GroupStripe } from '../../groups/GroupStripe';
import { useDashboardMessages } from './messages';

export function GroupAttendanceScreen(): ReactElement {
  const t = useDashboardMessages();
  const { openScreen } = useScreenNavigation();
  const query = useApiPagedQuery('listGroupAttendance', {});
  return (
    <Screen title={t('groupAttendance')} subtitle={t('groupAttendanceHint')} scrolls={false}>
      <PagedList
        query={query}
        getKey={(item) => item.groupId}
        renderRow={({ groupId, groupName, attendedCount, markedCount }) => (
          <ListRow
            leading={<GroupStripe groupId={groupId} />}
            title={groupName}
            subtitle={t('attendedOfMarked', { attendedCount, markedCount })}
            trailing={
              <Text variant="heading" isTabular>
                {formatPercent(calculatePercent(attendedCount, markedCount))}
              </Text>
            }
            onPress={() => openScreen('GroupHistory', { groupId })}
          />
        )}
        empty={{ icon: ChartColumn, title: t('noAttendance') }}
      />
    </Screen>
  );
}
