import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from './theme/colors';
import { size as sizes } from './theme/tokens';
import { useTheme } from './theme/useTheme';

/** Import each from 'lucide-react-native/icons/<name>'; the package root bundles every icon. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  source: Source,
  color = 'muted',
  size = sizes.icon,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Source aria-hidden color={colors[color]} size={size} style={styles.icon} />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
