import type { DayOff } from '@attendance/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../../api/useApiQuery';
import { useApiWrite } from '../../../api/useApiWrite';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { IconButton } from '../../../ui/Button';
import { List } from '../../../ui/list/List';
import { ListRow } from '../../../ui/list/ListRow';
import { PagedList } from '../../../ui/list/VirtualList';
import { useDeletionConfirmation } from '../../../ui/overlay/useDeletionConfirmation';
import { Screen } from '../../../ui/screen/Screen';
import { useClashConfirmation } from '../useClashConfirmation';
import { DayOffDialog } from './DayOffDialog';
import { DayOffRow } from './DayOffRow';
import { useDaysOffMessages } from './messages';
import { PublicHolidaysDialog } from './PublicHolidaysDialog';

function DeleteDayOffButton({ dayOff: { id: dayOffId, name } }: { dayOff: DayOff }): ReactElement {
  const t = useDaysOffMessages();
  const common = useCommonMessages();
  const requestDeletionConfirmation = useDeletionConfirmation();
  const write = useApiWrite();
  const runWithClashConfirmation = useClashConfirmation();

  async function confirmDeletion(): Promise<void> {
    if (await requestDeletionConfirmation(common('deleteTitle', { name }), t('deleteMessage'))) {
      await runWithClashConfirmation((allowsClashes) => write('deleteDayOff', { dayOffId, allowsClashes }));
    }
  }

  return (
    <IconButton icon={Trash} color="muted" label={t('deleteDayOff', { name })} onPress={confirmDeletion} />
  );
}

export function DaysOffScreen(): ReactElement {
  const t = useDaysOffMessages();
  const query = useApiPagedQuery('listDaysOff', {});
  const [dialog, setDialog] = useState<'dayOff' | 'holidays' | null>(null);
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      primaryAction={{ label: t('addDaysOff'), icon: Plus, onPress: () => setDialog('dayOff') }}
    >
      <PagedList
        query={query}
        header={
          <List>
            <ListRow
              icon={Flag}
              title={t('publicHolidays')}
              subtitle={t('publicHolidaysHint')}
              onPress={() => setDialog('holidays')}
            />
          </List>
        }
        getKey={(dayOff) => dayOff.id}
        renderRow={(dayOff) => <DayOffRow dayOff={dayOff} actions={<DeleteDayOffButton dayOff={dayOff} />} />}
        empty={{ icon: CalendarOff, title: t('emptyTitle'), message: t('emptyMessage') }}
      />
      {dialog === 'dayOff' && <DayOffDialog onClose={() => setDialog(null)} />}
      {dialog === 'holidays' && <PublicHolidaysDialog onClose={() => setDialog(null)} />}
    </Screen>
  );
}
