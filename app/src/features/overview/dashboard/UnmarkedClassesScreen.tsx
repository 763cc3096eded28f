import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { PagedList } from '../../../ui/list/VirtualList';
import { Screen } from '../../../ui/screen/Screen';
import { ClassRow } from '../../timetable/ClassRow';
import { useDashboardMessages } from './messages';

export function UnmarkedClassesScreen(): ReactElement {
  const t = useDashboardMessages();
  const { openScreen } = useScreenNavigation();
  const query = useApiPagedQuery('listUnmarkedClasses', {});
  return (
    <Screen title={t('unmarkedClasses')} subtitle={t('unmarkedClassesHint')} scrolls={false}>
      <PagedList
        query={query}
        getKey={(item) => item.id}
        renderRow={(item) => (
          <ClassRow
            item={item}
            showsDate
            details={item.teacherName}
            onPress={() => openScreen('Attendance', { classId: item.id })}
          />
        )}
        empty={{ icon: ClipboardCheck, title: t('noUnmarkedClasses') }}
      />
    </Screen>
  );
}
