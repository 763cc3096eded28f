import { MARK_STATUSES, type MarkStatus } from '@attendance/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftState, useUserStores } from '../../../offline/useAttendanceQueue';
import { useServices } from '../../../services';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { radius, size, spacing } from '../../../ui/theme/tokens';
import { useLayout } from '../../../ui/theme/useLayout';
import { useTheme } from '../../../ui/theme/useTheme';
import { Touchable } from '../../../ui/Touchable';
import { STATUS_APPEARANCES } from '../attendanceStatus';
import { createMark, getDisplayedStatus, type RosterRow } from '../rosterRows';
import { useRosterMessages } from './messages';

/** Each segment subscribes to its own state, so a tap re-renders two segments however long the roster is. */
function StatusSegment({ row, status }: { row: RosterRow; status: MarkStatus }): ReactElement {
  const t = useRosterMessages();
  const { colors } = useTheme();
  const { clock, platform } = useServices();
  const { drafts } = useUserStores();
  const isSelected = useDraftState((state) => getDisplayedStatus(row, state[row.classId]) === status);
  const { icon, tone } = STATUS_APPEARANCES[status];
  const color = isSelected ? 'onFill' : 'muted';
  const label = t(status);

  function selectStatus(): void {
    platform.playSelectionFeedback();
    drafts.addMarks(row.classId, [createMark(row, status, clock.now())]);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}: ${row.child.name}`}
      onPress={selectStatus}
      style={[styles.segment, isSelected && { backgroundColor: colors[tone] }]}
    >
      <Icon source={icon} color={color} size={18} />
      <Text variant="tab" color={color} maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

export function StatusSegments({ row }: { row: RosterRow }): ReactElement {
  const { colors } = useTheme();
  const { isTextLarge } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={row.child.name}
      style={[styles.track, isTextLarge && styles.fullWidth, { backgroundColor: colors.background }]}
    >
      {MARK_STATUSES.map((status) => (
        <StatusSegment key={status} row={row} status={status} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.card },
  fullWidth: { width: '100%' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 54,
    minHeight: size.target,
    padding: spacing.xs,
    borderRadius: radius.card,
  },
});
