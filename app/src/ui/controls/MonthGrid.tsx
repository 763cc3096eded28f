import { addDays, getMonth, getWeekStart } from '@attendance/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { capitalizeText, useFormatters } from '../../i18n/useFormatters';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { MAX_FIXED_AREA_FONT_SCALE, radius, size } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Touchable } from '../Touchable';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
// Six weeks hold any month, so the grid keeps its height.
const WEEK_COUNT = 6;

interface MonthGridProps {
  /** YYYY-MM. */
  month: string;
  today: string;
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

function listWeeks(month: string): string[][] {
  const firstMonday = getWeekStart(`${month}-01`);
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    WEEKDAYS.map((weekday) => addDays(firstMonday, 7 * weekIndex + weekday - 1)),
  );
}

function DayCell({
  date,
  month,
  today,
  selectedDate,
  onSelect,
}: MonthGridProps & { date: string }): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const isSelected = date === selectedDate;
  const unselectedColor = getMonth(date) === month ? 'text' : 'muted';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'weekdayLong')}
      onPress={() => onSelect(date)}
      style={[styles.cell, date === today && styles.today, isSelected && styles.selected]}
    >
      <Text
        color={isSelected ? 'onFill' : unselectedColor}
        isStrong={getMonth(date) === month}
        maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
      >
        {Number(date.slice(-2))}
      </Text>
    </Touchable>
  );
}

export function MonthGrid(props: MonthGridProps): ReactElement {
  const styles = useStyles();
  const { formatDate, formatWeekday } = useFormatters();
  return (
    <View role="radiogroup" aria-label={formatDate(props.month, 'month')} style={styles.grid}>
      <Row aria-hidden gap="none">
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Text variant="caption" color="muted" numberOfLines={1} allowFontScaling={false}>
              {capitalizeText(formatWeekday(weekday, 'weekdayAbbreviation'))}
            </Text>
          </View>
        ))}
      </Row>
      {listWeeks(props.month).map((dates) => (
        <Row key={dates[0]} gap="none">
          {dates.map((date) => (
            <DayCell key={date} {...props} date={date} />
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { backgroundColor: colors.surface, borderRadius: radius.card },
  cell: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  today: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accent },
}));
