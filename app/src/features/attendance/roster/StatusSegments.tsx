import { MARK_STATUSES, type MarkStatus } from '@attendance/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { radius, size, spacing } from '../../../ui/theme/tokens';
import { useTheme } from '../../../ui/theme/useTheme';
import { Touchable } from '../../../ui/Touchable';
import { STATUS_APPEARANCES } from '../attendanceStatus';
import { useRosterMessages } from './messages';

interface StatusSegmentsProps {
  childName: string;
  status: MarkStatus | null;
  onSelect: (status: MarkStatus) => void;
}

export function StatusSegments({ childName, status, onSelect }: StatusSegmentsProps): ReactElement {
  const t = useRosterMessages();
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={childName}
      style={[styles.track, { backgroundColor: colors.background }]}
    >
      {MARK_STATUSES.map((option) => {
        const { icon, tone } = STATUS_APPEARANCES[option];
        const isSelected = option === status;
        const color = isSelected ? 'onFill' : 'muted';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${t(option)}: ${childName}`}
            onPress={() => onSelect(option)}
            style={[styles.segment, isSelected && { backgroundColor: colors[tone] }]}
          >
            <Icon source={icon} color={color} size={18} />
            <Text variant="tab" color={color} maxFontSizeMultiplier={1.6}>
              {t(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.card },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 54,
    minHeight: size.target,
    padding: spacing.xs,
    borderRadius: radius.card,
  },
});
