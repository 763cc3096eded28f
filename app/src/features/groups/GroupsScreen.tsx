import type { GroupSummary } from '@attendance/contract';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/controls/Chips';
import { matchesSearch } from '../../ui/controls/matchesSearch';
import { SearchInput } from '../../ui/controls/SearchInput';
import { Row } from '../../ui/layout/Stack';
import { VirtualList } from '../../ui/list/VirtualList';
import { Screen } from '../../ui/screen/Screen';
import { QueryEmptyState } from '../../ui/state/QueryView';
import { GroupFormDialog } from './GroupFormDialog';
import { GroupRow } from './GroupRow';
import { useGroupsMessages } from './messages';
import { formatWeeklyRooms } from './useWeeklyTimesText';

function searchGroups(groups: GroupSummary[], search: string): GroupSummary[] {
  return groups.filter(({ name, category, teacherName, weeklyTimes }) =>
    matchesSearch(search, name, category, teacherName, formatWeeklyRooms(weeklyTimes)),
  );
}

export function GroupsScreen(): ReactElement {
  const t = useGroupsMessages();
  const getSectionLabel = useSectionLabel();
  const common = useCommonMessages();
  const { openScreen } = useScreenNavigation();
  const [search, setSearch] = useState('');
  const [isArchived, setIsArchived] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const query = useApiQuery('listGroups', isArchived ? { isArchived } : {});
  const openGroup = (groupId: string): void => openScreen('GroupDetail', { groupId });
  const emptyState =
    search || isArchived
      ? { icon: SearchX, title: common('noResults') }
      : { icon: Shapes, title: t('emptyTitle'), message: t('emptyMessage') };

  return (
    <Screen
      title={getSectionLabel('Groups')}
      width="wide"
      scrolls={false}
      primaryAction={{ label: t('addGroup'), icon: Plus, onPress: () => setIsAdding(true) }}
      toolbar={<SearchInput label={t('search')} onSearch={setSearch} />}
    >
      <VirtualList
        header={
          <Row wraps justify="space-between">
            <Chips
              label={getSectionLabel('Groups')}
              options={[
                { value: false, label: t('current') },
                { value: true, label: t('archived') },
              ]}
              value={isArchived}
              onChange={setIsArchived}
            />
            <Button variant="plain" label={t('newSeason')} onPress={() => openScreen('NewSeason')} />
          </Row>
        }
        items={searchGroups(query.data ?? [], search)}
        getKey={(group) => group.id}
        renderRow={(group) => <GroupRow group={group} onPress={() => openGroup(group.id)} />}
        emptyContent={<QueryEmptyState query={query} {...emptyState} />}
      />
      {isAdding && <GroupFormDialog onCreated={openGroup} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
