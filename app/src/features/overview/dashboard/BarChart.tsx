import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../ui/layout/Card';
import { Row, Stack } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { MAX_FIXED_AREA_FONT_SCALE, radius } from '../../../ui/theme/tokens';
import { createThemedStyles } from '../../../ui/theme/useTheme';

const MAX_BAR_HEIGHT = 72;

interface Bar {
  /** A value of 0 or less draws only the baseline. */
  value: number;
  valueLabel: string;
  axisLabel: string;
  /** The period and the exact value, for screen readers. */
  description: string;
}

interface BarChartProps {
  title: string;
  unit?: string;
  /** The last bar is the current period. */
  bars: Bar[];
  maxValue: number;
}

export function BarChart({ title, unit, bars, maxValue }: BarChartProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <Row wraps justify="space-between">
        <Text isStrong headingLevel={2}>
          {title}
        </Text>
        {unit ? (
          <Text variant="caption" color="muted">
            {unit}
          </Text>
        ) : null}
      </Row>
      <Row gap="xs" align="flex-end">
        {bars.map(({ value, valueLabel, axisLabel, description }, index) => (
          <Stack key={axisLabel} accessible role="img" aria-label={description} gap="xs" align="center" fills>
            <Text
              variant="caption"
              isStrong
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
            >
              {valueLabel}
            </Text>
            <View
              style={[
                styles.bar,
                index < bars.length - 1 && styles.pastBar,
                value > 0 && { height: (MAX_BAR_HEIGHT * value) / maxValue },
              ]}
            />
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
            >
              {axisLabel}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    width: '80%',
    maxWidth: 48,
    minHeight: 2,
    backgroundColor: colors.accent,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
  },
  pastBar: { opacity: 0.4 },
}));
