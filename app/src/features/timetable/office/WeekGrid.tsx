import type { ClassSummary, Schedule } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { capitalizeText, joinDetails, useFormatters } from '../../../i18n/useFormatters';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { useScrollProps } from '../../../ui/screen/useScrollProps';
import { EmptyState, type EmptyStateProps } from '../../../ui/state/EmptyState';
import { Text } from '../../../ui/Text';
import { size, spacing } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useScheduleMessages } from '../messages';
import { buildGridDays, TIME_AXIS_WIDTH, type GridDay } from './gridLayout';
import { useGridStyles } from './gridStyles';
import { HourlyGrid } from './HourlyGrid';
import { TimeScaleGrid } from './TimeScaleGrid';

const MIN_LANE_WIDTH = 84;

interface WeekGridProps {
  week: Schedule<ClassSummary>;
  empty: EmptyStateProps;
  onAddClasses: (date: string) => void;
}

function DayHeader({ day, onPress }: { day: GridDay; onPress: () => void }): ReactElement {
  const t = useScheduleMessages();
  const gridStyles = useGridStyles();
  const { formatDate } = useFormatters();
  const isToday = day.date === useSchoolTime().date;
  const dateText = capitalizeText(formatDate(day.date, 'weekdayShort'));
  const dayOffText = day.daysOff.map(({ name, locationName }) => joinDetails(name, locationName)).join(', ');
  return (
    <Touchable
      aria-label={t('addOnDate', { date: joinDetails(dateText, dayOffText) })}
      onPress={onPress}
      style={[styles.dayHeader, isToday && gridStyles.today]}
    >
      <Text variant="secondary" isStrong align="center" color={isToday ? 'accent' : 'text'}>
        {dateText}
      </Text>
      {dayOffText !== '' && (
        <Text variant="caption" color="warning" align="center" numberOfLines={2}>
          {`${t('dayOff')}: ${dayOffText}`}
        </Text>
      )}
    </Touchable>
  );
}

export function WeekGrid({ week, empty, onAddClasses }: WeekGridProps): ReactElement {
  const gridStyles = useGridStyles();
  const scrollProps = useScrollProps();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState<number>(size.wide);
  const days = buildGridDays(week);
  const laneCount = days.reduce((sum, day) => sum + day.laneCount, 0);
  // A time scale fixes the heights of classes, so enlarged text would not fit in it.
  const hasTimeScale = fontScale <= 1 && laneCount * MIN_LANE_WIDTH <= width - TIME_AXIS_WIDTH;
  const Grid = hasTimeScale ? TimeScaleGrid : HourlyGrid;
  return (
    <ScrollView {...scrollProps} stickyHeaderIndices={[0]}>
      <View>
        <View style={gridStyles.header}>
          {days.map((day) => (
            <View key={day.date} style={[gridStyles.dayColumn, hasTimeScale && { flex: day.laneCount }]}>
              <DayHeader day={day} onPress={() => onAddClasses(day.date)} />
            </View>
          ))}
        </View>
      </View>
      <View
        style={gridStyles.body}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {week.classes.length === 0 ? <EmptyState {...empty} /> : <Grid days={days} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dayHeader: { flexGrow: 1, justifyContent: 'center', minHeight: size.target, padding: spacing.xs },
});
