import type { GroupDetail } from '@attendance/contract';
import Archive from 'lucide-react-native/icons/archive';
import Contact from 'lucide-react-native/icons/contact';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useApiQuery, usePrefetchApiQuery } from '../../api/useApiQuery';
import { useApiWrite } from '../../api/useApiWrite';
import { useScreenNavigation, useScreenParams } from '../../navigation/useScreenNavigation';
import { Columns } from '../../ui/layout/Columns';
import { Stack } from '../../ui/layout/Stack';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/screen/Screen';
import { getVisibleData, QueryView } from '../../ui/state/QueryView';
import { GroupWaitingList } from '../enrolment/GroupWaitingList';
import { GroupSeriesSection } from '../timetable/GroupSeriesSection';
import { GroupActions } from './GroupActions';
import { GroupChildrenSection } from './GroupChildrenSection';
import { GroupSummaryCard } from './GroupSummaryCard';
import { useGroupsMessages } from './messages';

function GroupContent({ group }: { group: GroupDetail }): ReactElement {
  const t = useGroupsMessages();
  const write = useApiWrite();
  const { openScreen } = useScreenNavigation();
  const groupId = group.id;
  return (
    <Columns minColumnWidth={380} gap="xl">
      <Stack gap="xl">
        {!group.isActive && (
          <Notice
            tone="neutral"
            icon={Archive}
            title={t('archivedNotice')}
            action={{ label: t('restore'), onPress: () => write('restoreGroup', { groupId }) }}
          />
        )}
        <GroupSummaryCard group={group} />
        {group.isActive && <GroupSeriesSection groupId={groupId} />}
        <List>
          <ListRow
            icon={Table}
            title={t('history')}
            onPress={() => openScreen('GroupHistory', { groupId })}
          />
          <ListRow
            icon={Contact}
            title={t('participants')}
            subtitle={t('participantsHint')}
            onPress={() => openScreen('Participants', { groupId })}
          />
        </List>
      </Stack>
      <Stack gap="xl">
        <GroupWaitingList groupId={groupId} />
        <GroupChildrenSection group={group} />
      </Stack>
    </Columns>
  );
}

export function GroupDetailScreen(): ReactElement {
  const t = useGroupsMessages();
  const { groupId } = useScreenParams<'GroupDetail'>();
  const query = useApiQuery('getGroup', { groupId });
  usePrefetchApiQuery('listGroupSeries', { groupId });
  usePrefetchApiQuery('listEnrolmentRequests', { filter: 'open', groupId });
  const group = getVisibleData(query);
  return (
    <Screen
      title={group?.name ?? t('group')}

      width="wide"
      actions={group?.isActive && <GroupActions group={group} />}
    >
      <QueryView query={query}>{(data) => <GroupContent group={data} />}</QueryView>
    </Screen>
  );
}
