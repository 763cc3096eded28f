import type { SeriesSummary } from '@attendance/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useApiWrite } from '../../../api/useApiWrite';
import { capitalizeText, joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { ListRow } from '../../../ui/list/ListRow';
import { ActionMenu } from '../../../ui/overlay/ActionMenu';
import { useDeletionConfirmation } from '../../../ui/overlay/useDeletionConfirmation';
import { formatTimeRange } from '../times';
import { EditClassDialog } from './EditClassDialog';
import { useEditingMessages } from './messages';
import { SeriesEndDialog } from './SeriesEndDialog';

export function SeriesRow({ series }: { series: SeriesSummary }): ReactElement {
  const t = useEditingMessages();
  const requestDeletionConfirmation = useDeletionConfirmation();
  const { formatDate, formatWeekday } = useFormatters();
  const write = useApiWrite();
  const today = useSchoolTime().date;
  const [dialog, setDialog] = useState<'edit' | 'end' | null>(null);
  const { id: seriesId, firstDate, lastDate, finalDate, nextClassId, nextClassDate } = series;
  const title = `${capitalizeText(formatWeekday(series.weekday))}, ${formatTimeRange(series)}`;
  const period =
    firstDate > today
      ? t('followingRange', { firstDate: formatDate(firstDate, 'short'), lastDate: formatDate(lastDate) })
      : t('seriesUntil', { date: formatDate(lastDate) });

  async function confirmDeletion(): Promise<void> {
    if (await requestDeletionConfirmation(t('deleteSeriesTitle'), t('notificationHint'))) {
      await write('deleteSeries', { seriesId });
    }
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={[
          joinDetails(series.locationName, series.roomName),
          period,
          t('upcomingClassCount', { count: series.upcomingClassCount }),
        ].join('\n')}
        actions={
          <ActionMenu
            title={title}
            actions={[
              nextClassId !== null && {
                label: t('editClass'),
                icon: CalendarClock,
                onPress: () => setDialog('edit'),
              },
              { label: t('setSeriesEnd'), icon: Repeat, onPress: () => setDialog('end') },
              series.canDelete && {
                label: t('deleteSeries'),
                icon: Trash,
                isDestructive: true,
                onPress: confirmDeletion,
              },
            ]}
          />
        }
      />
      {dialog === 'edit' && nextClassId !== null && nextClassDate !== null && (
        <EditClassDialog
          item={{ ...series, id: nextClassId, date: nextClassDate }}
          seriesLastDate={finalDate}
          initialScope="following"
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'end' && (
        <SeriesEndDialog seriesId={seriesId} lastDate={finalDate} onClose={() => setDialog(null)} />
      )}
    </>
  );
}
