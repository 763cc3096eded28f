import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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

export function Icon({ source: Source, color = 'muted', size = sizes.icon }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} />
    </View>
  );
}
