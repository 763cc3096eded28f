import type { TeacherGroup } from '@attendance/contract';
import Contact from 'lucide-react-native/icons/contact';
import Shapes from 'lucide-react-native/icons/shapes';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { useSectionLabel } from '../../navigation/sectionLabels';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/layout/Columns';
import { Stack } from '../../ui/layout/Stack';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { EmptyState } from '../../ui/state/EmptyState';
import { QueryView } from '../../ui/state/QueryView';
import { GroupStripe } from './GroupStripe';
import { useGroupsMessages } from './messages';
import { formatWeeklyRooms, useWeeklyTimesText } from './useWeeklyTimesText';

function TeacherGroupCard({ group }: { group: TeacherGroup }): ReactElement {
  const t = useGroupsMessages();
  const { openScreen } = useScreenNavigation();
  const getWeeklyTimesText = useWeeklyTimesText();
  const { id: groupId, name, weeklyTimes } = group;
  const scheduleText = `${getWeeklyTimesText(weeklyTimes)}\n${formatWeeklyRooms(weeklyTimes)}`;
  return (
    <List>
      <ListRow
        leading={<GroupStripe groupId={groupId} />}
        title={name}
        subtitle={weeklyTimes.length > 0 ? scheduleText : t('noWeeklyTimes')}
        trailing={<Badge label={t('childCount', { count: group.enrolledCount })} />}
      />
      <Columns minColumnWidth={130} gap="none">
        <Button
          variant="plain"
          icon={Contact}
          label={t('participants')}
          accessibilityLabel={`${t('participants')}: ${name}`}
          onPress={() => openScreen('Participants', { groupId })}
        />
        <Button
          variant="plain"
          icon={Table}
          label={t('historyButton')}
          accessibilityLabel={`${t('historyButton')}: ${name}`}
          onPress={() => openScreen('GroupHistory', { groupId })}
        />
      </Columns>
    </List>
  );
}

export function TeacherGroupsScreen(): ReactElement {
  const t = useGroupsMessages();
  const getSectionLabel = useSectionLabel();
  const query = useApiQuery('listTeacherGroups', {}, { isPersisted: true });
  return (
    <Screen title={getSectionLabel('Groups')}>
      <QueryView query={query}>
        {(groups) => (
          <Stack>
            {groups.length === 0 && (
              <EmptyState icon={Shapes} title={t('emptyTitle')} message={t('emptyTeacherMessage')} />
            )}
            {groups.map((group) => (
              <TeacherGroupCard key={group.id} group={group} />
            ))}
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}
