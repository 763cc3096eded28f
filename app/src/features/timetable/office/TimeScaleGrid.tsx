import type { ClassSummary } from '@attendance/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClassBlock } from './ClassBlock';
import { getDrawnMinutes, getVerticalOffset, listHourRows, TIME_AXIS_WIDTH } from './gridLayout';
import type { GridDay, HourRow, LanePlacement } from './gridLayout';
import { useGridStyles } from './gridStyles';
import { HourLabel } from './HourLabel';

const BLOCK_GAP = 2;

function PlacedClass({
  placement,
  rows,
}: {
  placement: LanePlacement<ClassSummary>;
  rows: HourRow[];
}): ReactElement {
  const { item, laneIndex, laneCount } = placement;
  const { start, end } = getDrawnMinutes(item);
  const top = getVerticalOffset(rows, start);
  return (
    <View
      style={[styles.lane, { top, left: `${(100 * laneIndex) / laneCount}%`, width: `${100 / laneCount}%` }]}
    >
      <ClassBlock item={item} height={getVerticalOffset(rows, end) - top - BLOCK_GAP} />
    </View>
  );
}

/** Draws each class at its time and to its length, with overlapping classes side by side. */
export function TimeScaleGrid({ days }: { days: GridDay[] }): ReactElement {
  const gridStyles = useGridStyles();
  const rows = listHourRows(days.flatMap(({ classes }) => classes));
  return (
    <View>
      {rows.map(({ hour, height }) => (
        <View key={hour} style={[gridStyles.hourRow, { height }]}>
          <HourLabel hour={hour} />
        </View>
      ))}
      <View style={[StyleSheet.absoluteFill, styles.days]}>
        {days.map(({ date, placements, laneCount }) => (
          <View key={date} style={[gridStyles.dayColumn, { flex: laneCount }]}>
            {placements.map((placement) => (
              <PlacedClass key={placement.item.id} placement={placement} rows={rows} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', paddingLeft: TIME_AXIS_WIDTH },
  lane: { position: 'absolute', paddingHorizontal: BLOCK_GAP },
});
