import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { capitalizeText, useFormatters } from '../../../i18n/useFormatters';
import { useScreenParams } from '../../../navigation/useScreenNavigation';
import { Screen } from '../../../ui/screen/Screen';
import { getVisibleData, QueryView } from '../../../ui/state/QueryView';
import { ClassHero } from '../../attendance/ClassHero';
import { UnseenFamilies } from '../../notifications/UnseenFamilies';
import { ClassActions } from './ClassActions';
import { ClassLinks } from './ClassLinks';
import { ClassMenu } from './ClassMenu';
import { useEditingMessages } from './messages';

export function ManageClassScreen(): ReactElement {
  const t = useEditingMessages();
  const { formatDate } = useFormatters();
  const { classId } = useScreenParams<'ManageClass'>();
  const query = useApiQuery('getManagedClass', { classId });
  const managedClass = getVisibleData(query);
  return (
    <Screen
      title={managedClass?.groupName ?? t('classTitle')}
      actions={managedClass && <ClassMenu item={managedClass} />}
    >
      <QueryView query={query}>
        {(item) => (
          <>
            <ClassHero
              item={item}
              caption={capitalizeText(formatDate(item.date, 'weekdayLong'))}
              details={[{ icon: Info, text: item.cancellationReason }]}
            />
            <ClassActions item={item} />
            {item.status === 'cancelled' && <UnseenFamilies classId={item.id} />}
            <ClassLinks item={item} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
