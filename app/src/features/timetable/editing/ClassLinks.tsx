import type { ManagedClass } from '@attendance/contract';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Repeat from 'lucide-react-native/icons/repeat';
import Shapes from 'lucide-react-native/icons/shapes';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useFormatters } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { useHeadcountText } from '../../attendance/today/useHeadcountText';
import { useEditingMessages } from './messages';
import { SeriesEndDialog } from './SeriesEndDialog';
import { SubstituteDialog } from './SubstituteDialog';

export function ClassLinks({ item }: { item: ManagedClass }): ReactElement {
  const t = useEditingMessages();
  const common = useCommonMessages();
  const { formatDate } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const headcountText = useHeadcountText(item);
  const [dialog, setDialog] = useState<'substitute' | 'seriesEnd' | null>(null);
  const { seriesId, seriesLastDate } = item;
  return (
    <>
      <List>
        {item.status !== 'cancelled' && (
          <ListRow
            icon={ClipboardCheck}
            title={t('attendance')}
            subtitle={headcountText}
            onPress={() => openScreen('Attendance', { classId: item.id })}
          />
        )}
        {item.status !== 'cancelled' && (
          <ListRow
            icon={UserRound}
            title={t(item.hasSubstitute ? 'changeSubstitute' : 'setSubstitute')}
            subtitle={item.teacherName ? t('taughtBy', { name: item.teacherName }) : t('noTeacher')}
            onPress={() => setDialog('substitute')}
          />
        )}
        {seriesLastDate !== null && (
          <ListRow
            icon={Repeat}
            title={t('setSeriesEnd')}
            subtitle={t('seriesUntil', { date: formatDate(seriesLastDate) })}
            onPress={() => setDialog('seriesEnd')}
          />
        )}
        <ListRow
          icon={Shapes}
          title={common('group')}
          subtitle={item.groupName}
          onPress={() => openScreen('GroupDetail', { groupId: item.groupId })}
        />
      </List>
      {dialog === 'substitute' && <SubstituteDialog item={item} onClose={() => setDialog(null)} />}
      {dialog === 'seriesEnd' && seriesId !== null && seriesLastDate !== null && (
        <SeriesEndDialog seriesId={seriesId} lastDate={seriesLastDate} onClose={() => setDialog(null)} />
      )}
    </>
  );
}
