import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Row } from './layout/Stack';
import { Text } from './Text';
import { useTheme } from './theme/useTheme';

export const APP_NAME = 'Class Attendance';

export function Logo({ isNameShown = true }: { isNameShown?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row>
      <View aria-hidden>
        <Svg
          width={32}
          height={32}
          viewBox="0 0 32 32"
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Rect width={32} height={32} rx={9} fill={colors.hero} />
          <Path d="M25 16.5a9 9 0 1 1-6-9" stroke={colors.onHeroMuted} strokeWidth={2} />
          <Path d="m12 15.5 4 4 9-10" stroke={colors.highlight} strokeWidth={3} />
        </Svg>
      </View>
      {isNameShown && <Text isStrong>{APP_NAME}</Text>}
    </Row>
  );
}
