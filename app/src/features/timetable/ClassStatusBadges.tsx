import type { ClassSummary } from '@attendance/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { defineMessages } from '../../i18n/defineMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';

export const useClassStatusMessages = defineMessages('classStatus', {
  cancelled: { en: 'Cancelled', pl: 'Odwołane' },
  changed: { en: 'Changed', pl: 'Zmiana' },
  covered: { en: 'Substitute', pl: 'Zastępstwo' },
  substitute: { en: 'Substitute: {{name}}', pl: 'Zastępstwo: {{name}}' },
});

function useChangeLabel({ date, startTime, originalDate, originalStartTime }: ClassSummary): string {
  const t = useClassStatusMessages();
  const { formatDate } = useFormatters();
  if (originalDate === null || originalStartTime === null) {
    return t('changed');
  }
  return originalDate === date
    ? `${originalStartTime} → ${startTime}`
    : `${formatDate(originalDate, 'short')} → ${formatDate(date, 'short')}`;
}

export function hasStatusBadges({ status, hasSubstitute }: ClassSummary): boolean {
  return status !== 'scheduled' || hasSubstitute;
}

/** The badges of a cancelled, moved or covered class. The parent is a wrapping Row. */
export function ClassStatusBadges({ item }: { item: ClassSummary }): ReactElement {
  const t = useClassStatusMessages();
  const changeLabel = useChangeLabel(item);
  if (item.status === 'cancelled') {
    return <Badge tone="negative" icon={CalendarX} label={t('cancelled')} />;
  }
  return (
    <>
      {item.status === 'changed' && <Badge tone="warning" icon={CalendarClock} label={changeLabel} />}
      {item.hasSubstitute && (
        <Badge icon={UserRound} label={t('substitute', { name: item.teacherName ?? '' })} />
      )}
    </>
  );
}
