import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../ui/theme/tokens';
import { useLayout } from '../ui/theme/useLayout';
import { createThemedStyles } from '../ui/theme/useTheme';
import { NavigationItem } from './NavigationItem';
import type { SectionName } from './sectionLabels';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { isWide } = useLayout();
  if (isWide) {
    return null;
  }
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <NavigationItem
            key={route.key}
            section={route.name as SectionName}
            layout="stacked"
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  tabs: { flexDirection: 'row', padding: spacing.xs },
}));
