import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import type { Tone } from './theme/colors';
import { radius } from './theme/tokens';
import { useTheme } from './theme/useTheme';

/** The tinted square that leads a row. It is decorative, so the row's text must carry its meaning. */
export function Tile({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      {children}
    </View>
  );
}

export interface IconTileProps {
  icon: IconSource;
  tone: Tone;
}

export function IconTile({ icon, tone }: IconTileProps): ReactElement {
  return (
    <Tile tone={tone}>
      <Icon source={icon} color={tone} size={22} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 44,
    minHeight: 44,
    borderRadius: radius.card,
  },
});
