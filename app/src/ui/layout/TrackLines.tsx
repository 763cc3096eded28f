import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

const SIZE = 220;
const LANE_RADII = [60, 92, 124, 156, 188];

/** The app's motif: the bend of a running track, in the top right corner of its parent. */
export function TrackLines(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={SIZE} height={SIZE}>
        {LANE_RADII.map((laneRadius) => (
          <Circle
            key={laneRadius}
            cx={SIZE}
            cy={0}
            r={laneRadius}
            fill="none"
            stroke={colors.onHero}
            strokeOpacity={0.1}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
