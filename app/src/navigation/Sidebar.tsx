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
import { appFeatures } from './appFeatures';
import { NavigationItem } from './NavigationItem';
import type { SectionName } from './sectionLabels';
import { useSections } from './sections';
import { TABS_ROUTE_NAME, useScreenNavigation } from './useScreenNavigation';

// Visited sections stay on the stack, so that Back returns to them. They stay mounted, hence the limit.
const MAX_STACKED_SECTION_COUNT = 6;

const SCREEN_PATHS = new Map<string, string>(
  appFeatures.flatMap(({ screens }) => screens.map(({ name, path }) => [name, path])),
);

/** The section whose path is a prefix of the screen's, such as Billing for /billing/monthly. */
function findParentSection(sections: SectionName[], screenName = ''): SectionName | undefined {
  return sections.find((section) =>
    SCREEN_PATHS.get(screenName)?.startsWith(`${SCREEN_PATHS.get(section)}/`),
  );
}

/** The navigation of wide screens: a rail, or a sidebar when there is room for one. */
export function Sidebar(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasSidebar } = useLayout();
  const { tabs, sidebarGroups } = useSections();
  const navigation = useNavigation();
  const { openScreen } = useScreenNavigation();
  const stackState = useNavigationState((state) => state);
  const { routes } = stackState;

  const sectionRoutes = routes.filter(
    ({ name }) => name === TABS_ROUTE_NAME || sidebarGroups.flat().includes(name as SectionName),
  );
  const selectedSection = sectionRoutes
    .map((route) =>
      route.name === TABS_ROUTE_NAME ? (getFocusedRouteNameFromRoute(route) ?? tabs[0]) : route.name,
    )
    .at(-1);
  const isDetailOpen = routes.at(-1) !== sectionRoutes.at(-1);
  const parentSection = isDetailOpen
    ? findParentSection(sidebarGroups.flat(), routes.at(-1)?.name)
    : undefined;

  function resetStack(nextRoutes: object[]): void {
    // A browser adds a history entry only if the state keeps its key.
    navigation.dispatch(
      CommonActions.reset({ ...stackState, index: nextRoutes.length - 1, routes: nextRoutes } as never),
    );
  }

  function openSection(section: SectionName): void {
    const keptRoutes = sectionRoutes.length < MAX_STACKED_SECTION_COUNT ? sectionRoutes : routes.slice(0, 1);
    if (section === selectedSection) {
      resetStack(sectionRoutes);
    } else if (!tabs.includes(section)) {
      resetStack([...keptRoutes, { name: section }]);
    } else if (routes.at(-1)?.name === TABS_ROUTE_NAME) {
      openScreen(section);
    } else {
      resetStack([...keptRoutes, { name: TABS_ROUTE_NAME, params: { screen: section } }]);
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
                isSelected={section === (parentSection ?? selectedSection)}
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
