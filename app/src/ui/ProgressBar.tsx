import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from './theme/colors';
import { radius } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, max, tone = 'accent' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });
