import type { Makeup } from '@attendance/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { joinDetails, joinLines, useFormatters } from '../../i18n/useFormatters';
import { useScreenNavigation } from '../../navigation/useScreenNavigation';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/list/ListRow';
import { useMakeupsMessages } from './messages';
import { useMissedClassText } from './useMissedClassText';

/** An available or booked make-up, as a row of a List. */
export function MakeupRow({
  makeup,
  showsChildName,
}: {
  makeup: Makeup;
  showsChildName?: boolean;
}): ReactElement {
  const t = useMakeupsMessages();
  const { formatDate, formatDateTime } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const getMissedClassText = useMissedClassText();
  const { targetClass } = makeup;
  return (
    <ListRow
      icon={Repeat}
      title={
        targetClass
          ? joinDetails(
              formatDateTime({ date: targetClass.date, time: targetClass.startTime }),
              targetClass.groupName,
            )
          : t('toBook')
      }
      subtitle={joinLines(showsChildName && makeup.childName, getMissedClassText(makeup))}
      onPress={() => openScreen('BookMakeup', { makeupId: makeup.id })}
    >
      {targetClass ? (
        <Badge tone="positive" icon={CalendarCheck} label={t('bookedBadge')} />
      ) : (
        <Badge
          tone="warning"
          icon={Hourglass}
          label={t('useBy', { date: formatDate(makeup.lastDate, 'short') })}
        />
      )}
    </ListRow>
  );
}
