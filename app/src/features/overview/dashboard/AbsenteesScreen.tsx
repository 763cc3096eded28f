import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { useFormatters } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { ContactButtons } from '../../../ui/ContactButtons';
import { ListRow } from '../../../ui/list/ListRow';
import { PagedList } from '../../../ui/list/VirtualList';
import { Screen } from '../../../ui/screen/Screen';
import { Text } from '../../../ui/Text';
import { useDashboardMessages } from './messages';

export function AbsenteesScreen(): ReactElement {
  const t = useDashboardMessages();
  const { formatDate } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const query = useApiPagedQuery('listAbsentees', {});
  return (
    <Screen title={t('absentees')} subtitle={t('absenteesHint')} scrolls={false}>
      <PagedList
        query={query}
        getKey={(item) => item.childId}
        renderRow={({ childId, childName, guardianName, phone, email, missedCount, firstMissedDate }) => (
          <ListRow
            title={childName}
            subtitle={guardianName}
            actions={<ContactButtons name={guardianName} phone={phone} email={email} />}
            onPress={() => openScreen('ChildProfile', { childId })}
          >
            <Text variant="caption" isStrong color="warning">
              {t('missedClasses', { count: missedCount, date: formatDate(firstMissedDate, 'short') })}
            </Text>
          </ListRow>
        )}
        empty={{ icon: UserCheck, title: t('noAbsentees') }}
      />
    </Screen>
  );
}
