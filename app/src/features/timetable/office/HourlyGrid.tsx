import type { ClassSummary } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { capitalizeText, useFormatters } from '../../../i18n/useFormatters';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout/Stack';
import { VirtualList } from '../../../ui/list/VirtualList';
import { Dialog } from '../../../ui/overlay/Dialog';
import { spacing } from '../../../ui/theme/tokens';
import { useScheduleMessages } from '../messages';
import { toMinutes, toTime } from '../times';
import { ClassBlock } from './ClassBlock';
import type { GridDay } from './gridLayout';
import { useGridStyles } from './gridStyles';
import { HourLabel } from './HourLabel';
import { ManagedClassRow } from './ManagedClassRow';

const MAX_BLOCKS_PER_CELL = 4;

function getStartHour({ startTime }: ClassSummary): number {
  return Math.floor(toMinutes(startTime) / 60);
}

function HourCell({ day, hour }: { day: GridDay; hour: number }): ReactElement {
  const t = useScheduleMessages();
  const styles = useGridStyles();
  const { formatDate } = useFormatters();
  const [isListOpen, setIsListOpen] = useState(false);
  const classes = day.classes.filter((item) => getStartHour(item) === hour);
  const visibleClasses =
    classes.length > MAX_BLOCKS_PER_CELL ? classes.slice(0, MAX_BLOCKS_PER_CELL - 1) : classes;
  const hiddenCount = classes.length - visibleClasses.length;
  const title = `${capitalizeText(formatDate(day.date, 'weekdayLong'))}, ${toTime(hour * 60)}`;
  const moreLabel = t('moreClasses', { classCount: hiddenCount });
  return (
    <View style={styles.dayColumn}>
      <Stack gap="xs" style={{ padding: spacing.xs }}>
        {visibleClasses.map((item) => (
          <ClassBlock key={item.id} item={item} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="plain"
            label={moreLabel}
            accessibilityLabel={`${moreLabel}: ${title}`}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </Stack>
      {isListOpen && (
        <Dialog title={title} scrolls={false} onClose={() => setIsListOpen(false)}>
          <VirtualList
            items={classes}
            getKey={(item) => item.id}
            renderRow={(item) => <ManagedClassRow item={item} onOpen={() => setIsListOpen(false)} />}
          />
        </Dialog>
      )}
    </View>
  );
}

/** Stacks classes under the hour in which they start, which stays readable however many overlap. */
export function HourlyGrid({ days }: { days: GridDay[] }): ReactElement {
  const styles = useGridStyles();
  const hours = [...new Set(days.flatMap(({ classes }) => classes.map(getStartHour)))].sort(
    (first, second) => first - second,
  );
  return (
    <View>
      {hours.map((hour) => (
        <View key={hour} style={styles.hourRow}>
          <HourLabel hour={hour} />
          {days.map((day) => (
            <HourCell key={day.date} day={day} hour={hour} />
          ))}
        </View>
      ))}
    </View>
  );
}
