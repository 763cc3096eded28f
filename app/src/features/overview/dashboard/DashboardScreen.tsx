import { MINUTE_MS, type ClassSummary, type GroupSummary } from '@attendance/contract';
import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { capitalizeText, useFormatters } from '../../../i18n/useFormatters';
import { useSectionLabel } from '../../../navigation/sectionLabels';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Columns } from '../../../ui/layout/Columns';
import { Stack } from '../../../ui/layout/Stack';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { HeaderButton } from '../../../ui/screen/HeaderButton';
import { Screen } from '../../../ui/screen/Screen';
import { QueryView } from '../../../ui/state/QueryView';
import { GroupRow } from '../../groups/GroupRow';
import { ClassRow } from '../../timetable/ClassRow';
import { LinkedSection } from '../LinkedSection';
import { usePreviewMessages } from '../preview/messages';
import { AttentionSection } from './AttentionSection';
import { DashboardCharts } from './DashboardCharts';
import { DashboardFigures } from './DashboardFigures';
import { useDashboardMessages } from './messages';
import { NextStepsSection } from './NextStepsSection';

// The next and the unmarked classes change with the time of day, without any write.
const REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

function NextClassesSection({ classes }: { classes: ClassSummary[] }): ReactElement {
  const t = useDashboardMessages();
  const { openScreen } = useScreenNavigation();
  const today = useSchoolTime().date;
  return (
    <LinkedSection
      title={t('nextClasses')}
      linkLabel={t('openTimetable')}
      onOpen={() => openScreen('Timetable')}
    >
      <List>
        {classes.map((item) => (
          <ClassRow
            key={item.id}
            item={item}
            showsDate={item.date !== today}
            onPress={() => openScreen('ManageClass', { classId: item.id })}
          />
        ))}
        {classes.length === 0 && (
          <ListRow
            icon={Plus}
            title={t('planClasses')}
            subtitle={t('noClasses')}
            onPress={() => openScreen('Timetable')}
          />
        )}
      </List>
    </LinkedSection>
  );
}

function GroupsSection({ groups }: { groups: GroupSummary[] }): ReactElement {
  const t = useDashboardMessages();
  const common = useCommonMessages();
  const { openScreen } = useScreenNavigation();
  return (
    <LinkedSection title={common('groups')} linkLabel={t('openGroups')} onOpen={() => openScreen('Groups')}>
      <List>
        {groups.map((group) => (
          <GroupRow
            key={group.id}
            group={group}
            onPress={() => openScreen('GroupDetail', { groupId: group.id })}
          />
        ))}
        {groups.length === 0 && (
          <ListRow icon={Plus} title={t('createGroup')} onPress={() => openScreen('Groups')} />
        )}
      </List>
    </LinkedSection>
  );
}

export function DashboardScreen(): ReactElement {
  const getSectionLabel = useSectionLabel();
  const previewText = usePreviewMessages();
  const { formatDate } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const today = useSchoolTime().date;
  const query = useApiQuery(
    'getDashboard',
    {},
    { isPersisted: true, refetchIntervalMs: REFETCH_INTERVAL_MS },
  );
  return (
    <Screen
      title={getSectionLabel('Dashboard')}
      subtitle={capitalizeText(formatDate(today, 'weekdayLong'))}
      width="wide"
      actions={
        <HeaderButton icon={Eye} label={previewText('title')} onPress={() => openScreen('GuardianPreview')} />
      }
    >
      <QueryView query={query}>
        {(dashboard) => (
          <>
            <DashboardFigures dashboard={dashboard} />
            <Columns minColumnWidth={380} gap="xl">
              <Stack gap="xl">
                <NextStepsSection dashboard={dashboard} />
                <AttentionSection dashboard={dashboard} />
                <NextClassesSection classes={dashboard.nextClasses} />
              </Stack>
              <Stack gap="xl">
                <DashboardCharts dashboard={dashboard} />
                <GroupsSection groups={dashboard.fullestGroups} />
              </Stack>
            </Columns>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
