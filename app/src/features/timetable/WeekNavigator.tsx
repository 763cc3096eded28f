import { addDays, getWeekRange, getWeekStart } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useSchoolTime } from '../../session/useSchoolTime';
import { Button } from '../../ui/Button';
import { CalendarDialog } from '../../ui/controls/CalendarDialog';
import { Stepper } from '../../ui/controls/Stepper';
import { Text } from '../../ui/Text';
import { size } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { useScheduleMessages } from './messages';

interface WeekNavigatorProps {
  /** Any date of the displayed week. */
  date: string;
  /** Undefined selects the current week, which then follows the clock. */
  onChange: (date: string | undefined) => void;
}

export function WeekNavigator({ date, onChange }: WeekNavigatorProps): ReactElement {
  const t = useScheduleMessages();
  const { formatDate } = useFormatters();
  const today = useSchoolTime().date;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { firstDate, lastDate } = getWeekRange(date);
  const weekText = `${formatDate(firstDate, 'short')} – ${formatDate(lastDate)}`;
  return (
    <Stepper
      previous={{ label: t('previousWeek'), onPress: () => onChange(addDays(firstDate, -7)) }}
      next={{ label: t('nextWeek'), onPress: () => onChange(addDays(firstDate, 7)) }}
    >
      <Touchable
        aria-label={`${t('chooseWeek')}: ${weekText}`}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.week}
      >
        <Text isStrong>{weekText}</Text>
      </Touchable>
      {firstDate !== getWeekStart(today) && (
        <Button
          variant="plain"
          label={t('today')}
          accessibilityLabel={t('thisWeek')}
          onPress={() => onChange(undefined)}
        />
      )}
      {isCalendarOpen && (
        <CalendarDialog
          title={t('chooseWeek')}
          date={date}
          onSelect={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Stepper>
  );
}

const styles = StyleSheet.create({ week: { flex: 1, justifyContent: 'center', minHeight: size.target } });
