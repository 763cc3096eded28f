import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../ui/Logo';
import { size, spacing } from '../ui/theme/tokens';
import { useLayout } from '../ui/theme/useLayout';
import { createThemedStyles } from '../ui/theme/useTheme';
import { NavigationItem } from './NavigationItem';
import type { SectionName } from './sectionLabels';
import { useSections } from './sections';
import { useScreenNavigation } from './useScreenNavigation';

/** The navigation of wide screens: a rail, or a sidebar when there is room for one. */
export function Sidebar(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasSidebar } = useLayout();
  const { tabs, sidebarGroups } = useSections();
  const navigation = useNavigation();
  const { openScreen } = useScreenNavigation();
  const routes = useNavigationState((state) => state.routes);

  const openScreenNames = routes.map((route, index) =>
    index === 0 ? (getFocusedRouteNameFromRoute(route) ?? tabs[0]) : route.name,
  );
  const selectedSection = openScreenNames
    .filter((name) => sidebarGroups.flat().includes(name as SectionName))
    .at(-1);

  function openSection(section: SectionName): void {
    if (tabs.includes(section)) {
      openScreen(section);
    } else {
      navigation.dispatch(
        CommonActions.reset({ index: 1, routes: [...routes.slice(0, 1), { name: section }] as never }),
      );
    }
  }

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        {
          width: insets.left + (hasSidebar ? size.sidebar : size.rail),
          paddingLeft: insets.left,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={hasSidebar && styles.padded}>
        <View style={[styles.logo, !hasSidebar && styles.centered]}>
          <Logo isNameShown={hasSidebar} />
        </View>
        {sidebarGroups.map((sections, index) => (
          <View key={sections[0]} role="tablist" style={[styles.group, index > 0 && styles.divided]}>
            {sections.map((section) => (
              <NavigationItem
                key={section}
                section={section}
                layout={hasSidebar ? 'inline' : 'stacked'}
                isSelected={section === selectedSection}
                onPress={() => openSection(section)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sidebar: { backgroundColor: colors.surface, borderRightWidth: 1, borderRightColor: colors.divider },
  padded: { paddingHorizontal: spacing.md },
  logo: { paddingHorizontal: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  centered: { alignItems: 'center' },
  group: { paddingVertical: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
