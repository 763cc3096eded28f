import type { ChildSummary } from '@attendance/contract';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { joinDetails } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { ListRow } from '../../../ui/list/ListRow';
import { useFamiliesMessages } from '../messages';
import { useAgeText } from '../useAgeText';

export function ChildRow({ child }: { child: ChildSummary }): ReactElement {
  const t = useFamiliesMessages();
  const { openScreen } = useScreenNavigation();
  const getAgeText = useAgeText(useSchoolTime().date);
  return (
    <ListRow
      leading={<Avatar name={child.name} />}
      title={child.name}
      subtitle={joinDetails(getAgeText(child.birthDate), child.groupNames.join(', ') || t('notEnrolled'))}
      onPress={() => openScreen('ChildProfile', { childId: child.id })}
    >
      {child.isArchived && <Badge icon={Archive} label={t('archived')} />}
    </ListRow>
  );
}
