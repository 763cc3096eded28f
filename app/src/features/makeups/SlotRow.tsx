import type { MakeupSlot } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { capitalizeText, joinDetails, useFormatters } from '../../i18n/useFormatters';
import { requestConfirmation, showToast } from '../../ui/overlay/overlayStore';
import { ClassRow } from '../timetable/ClassRow';
import { useMakeupsMessages } from './messages';

export function SlotRow({ makeupId, slot }: { makeupId: string; slot: MakeupSlot }): ReactElement {
  const t = useMakeupsMessages();
  const { formatDate } = useFormatters();
  const write = useApiWrite();

  async function bookSlot(): Promise<void> {
    const summary = [
      slot.groupName,
      `${capitalizeText(formatDate(slot.date, 'weekdayLong'))}, ${slot.startTime}–${slot.endTime}`,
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
    <ClassRow
      item={slot}
      showsDate
      details={t('freeSeats', { count: slot.freeSeatCount })}
      onPress={bookSlot}
    />
  );
}
