import { getWeekStart, isValidDate } from '@attendance/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../../api/useApiQuery';
import { useSectionLabel } from '../../../navigation/sectionLabels';
import { useScreenNavigation, useScreenParams } from '../../../navigation/useScreenNavigation';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { HeaderButton } from '../../../ui/screen/HeaderButton';
import { Screen } from '../../../ui/screen/Screen';
import { QueryView } from '../../../ui/state/QueryView';
import { spacing } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { AddClassesDialog } from '../AddClassesDialog';
import { useScheduleMessages } from '../messages';
import { WeekNavigator } from '../WeekNavigator';
import { TimetableFilters } from './TimetableFilters';
import { WeekAgenda } from './WeekAgenda';
import { WeekGrid } from './WeekGrid';

const NO_FILTER = { locationId: undefined, roomId: undefined, teacherId: undefined, groupId: undefined };

export function TimetableScreen(): ReactElement {
  const t = useScheduleMessages();
  const getSectionLabel = useSectionLabel();
  const { isWide } = useLayout();
  const { openScreen, setParams } = useScreenNavigation();
  const today = useSchoolTime().date;
  const { date: dateParam, ...filter } = useScreenParams<'Timetable'>();
  const date = dateParam && isValidDate(dateParam) ? dateParam : today;
  const query = useApiQuery(
    'getTimetableWeek',
    { ...filter, date: getWeekStart(date) },
    { keepsPreviousData: true },
  );
  const [addition, setAddition] = useState<{ date?: string } | null>(null);

  const empty = Object.values(filter).some(Boolean)
    ? {
        icon: CalendarDays,
        title: t('noMatchingClasses'),
        action: { label: t('clearFilters'), onPress: () => setParams(NO_FILTER) },
      }
    : { icon: CalendarDays, title: t('noClassesInWeek'), message: t('emptyTimetableHint') };
  const toolbar = (
    <View style={isWide && styles.wideToolbar}>
      <View style={isWide && styles.wideNavigator}>
        <WeekNavigator date={date} onChange={(newDate) => setParams({ date: newDate })} />
      </View>
      <View style={styles.filters}>
        <TimetableFilters filter={filter} onChange={setParams} />
      </View>
    </View>
  );
  return (
    <Screen
      title={getSectionLabel('Timetable')}
      width="wide"
      scrolls={false}
      toolbar={toolbar}
      actions={<HeaderButton icon={CalendarOff} label={t('daysOff')} onPress={() => openScreen('DaysOff')} />}
      primaryAction={{ label: t('addClasses'), icon: Plus, onPress: () => setAddition({}) }}
    >
      <QueryView query={query}>
        {(week) =>
          isWide ? (
            <WeekGrid week={week} empty={empty} onAddClasses={(dayDate) => setAddition({ date: dayDate })} />
          ) : (
            <WeekAgenda week={week} empty={empty} />
          )
        }
      </QueryView>
      {addition && (
        <AddClassesDialog groupId={filter.groupId} date={addition.date} onClose={() => setAddition(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideToolbar: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg },
  wideNavigator: { width: 340 },
  filters: { flexShrink: 1 },
});
