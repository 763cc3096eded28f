import type { MakeupSlot } from '@attendance/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { capitalizeText, joinDetails, useFormatters } from '../../i18n/useFormatters';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { requestConfirmation, showToast } from '../../ui/overlay/overlayStore';
import { formatTimeRange } from '../timetable/times';
import { useMakeupsMessages } from './messages';

export function SlotRow({ makeupId, slot }: { makeupId: string; slot: MakeupSlot }): ReactElement {
  const t = useMakeupsMessages();
  const { formatDate } = useFormatters();
  const write = useApiWrite();

  async function bookSlot(): Promise<void> {
    const summary = [
      slot.groupName,
      `${capitalizeText(formatDate(slot.date, 'weekdayLong'))}, ${formatTimeRange(slot)}`,
      joinDetails(slot.locationName, slot.address),
    ].join('\n');
    const isConfirmed = await requestConfirmation({
      title: t('bookTitle'),
      message: `${summary}\n\n${t('bookTerms')}`,
      confirmLabel: t('book'),
    });
    if (isConfirmed) {
      await write('bookMakeup', { makeupId, classId: slot.id });
      showToast(t('booked'));
    }
  }

  return (
    <ListRow
      leading={<IconTile icon={CalendarPlus} tone="accent" />}
      title={`${capitalizeText(formatDate(slot.date, 'weekdayShort'))}, ${slot.startTime}`}
      subtitle={`${slot.groupName}\n${joinDetails(slot.locationName, t('freeSeats', { count: slot.freeSeatCount }))}`}
      onPress={bookSlot}
    />
  );
}
