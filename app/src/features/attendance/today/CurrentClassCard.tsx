import type { LocalInstant, TeacherClass } from '@attendance/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { useScreenNavigation } from '../../../navigation/useScreenNavigation';
import { Button } from '../../../ui/Button';
import { ClassHero } from '../ClassHero';
import { useLocalSaveState } from '../sync/useLocalSaveState';
import { MarkingBadge } from './MarkingBadge';
import { useTodayMessages } from './messages';
import { useHeadcountText } from './useHeadcountText';

export function CurrentClassCard({ item, now }: { item: TeacherClass; now: LocalInstant }): ReactElement {
  const t = useTodayMessages();
  const { formatDate } = useFormatters();
  const { openScreen } = useScreenNavigation();
  const headcountText = useHeadcountText(item);
  const hasMarks = useLocalSaveState(item.id) !== null || item.markedCount > 0;
  const isToday = item.date === now.date;
  const hasStarted = Date.parse(item.startsAt) <= Date.parse(now.instant);
  const buttonLabel = t(isToday && !hasMarks ? 'takeAttendance' : 'openList');
  return (
    <ClassHero
      item={item}
      caption={joinDetails(
        t(hasStarted ? 'inProgress' : 'next'),
        !isToday && formatDate(item.date, 'weekdayShort'),
      )}
      title={item.groupName}
      details={[{ icon: Users, text: headcountText }]}
      badge={hasMarks && <MarkingBadge item={item} />}
    >
      <Button
        variant="highlight"
        label={buttonLabel}
        accessibilityLabel={`${buttonLabel}: ${item.groupName}`}
        onPress={() => openScreen('Attendance', { classId: item.id })}
      />
    </ClassHero>
  );
}
