import type { DayOff } from '@attendance/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement, ReactNode } from 'react';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useFormatters } from '../../../i18n/useFormatters';
import { ListRow } from '../../../ui/list/ListRow';
import { useScheduleMessages } from '../messages';

export function DayOffRow({ dayOff, actions }: { dayOff: DayOff; actions?: ReactNode }): ReactElement {
  const t = useScheduleMessages();
  const common = useCommonMessages();
  const { formatDate } = useFormatters();
  const { name, firstDate, lastDate, locationName } = dayOff;
  const period =
    firstDate === lastDate
      ? `${t('dayOff')}: ${formatDate(firstDate)}`
      : `${t('daysOff')}: ${formatDate(firstDate, 'short')} – ${formatDate(lastDate)}`;
  return (
    <ListRow
      icon={CalendarOff}
      title={name}
      subtitle={`${period}\n${locationName ?? common('wholeSchool')}`}
      actions={actions}
    />
  );
}
