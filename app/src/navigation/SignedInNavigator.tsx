import { ROLES, SETUP_STEP_COUNT } from '@attendance/contract';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SyncBanner } from '../features/attendance/sync/SyncBanner';
import { useAudience, useMembership } from '../session/useSession';
import { ScreenChromeContext, type ScreenChrome } from '../ui/screen/screenChrome';
import { useLayout } from '../ui/theme/useLayout';
import { appFeatures } from './appFeatures';
import { renderScreenLayout } from './CrashBoundary';
import { MemberShell } from './MemberShell';
import { MoreScreen } from './MoreScreen';
import { publicScreens } from './publicScreens';
import { RoleSwitcher } from './RoleSwitcher';
import type { ScreenDefinition } from './screenDefinition';
import { ScreenStack } from './ScreenStack';
import { useSections } from './sections';
import { TabBar } from './TabBar';
import { TABS_ROUTE_NAME } from './useScreenNavigation';

const Tabs = createBottomTabNavigator();

// A browser's Back retraces every tab visited. Android's returns to the first.
const TAB_BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

const ALL_SCREENS: ScreenDefinition[] = [
  ...publicScreens,
  ...appFeatures.flatMap((feature) => feature.screens),
  { name: 'More', path: 'more', audiences: ROLES, getComponent: () => MoreScreen },
];

const USER_CHROME: ScreenChrome = {
  rootScreenNames: ['SchoolPicker'],
  tabScreenNames: [],
  // A teacher whose last membership has ended can still have unsent or refused marks.
  banners: <SyncBanner />,
};

function useScreens(): { tabScreens: ScreenDefinition[]; stackScreens: ScreenDefinition[] } {
  const audience = useAudience();
  const { tabs } = useSections();
  const screens = ALL_SCREENS.filter(({ audiences }) => audiences.includes(audience));
  const tabScreens = tabs.flatMap((tab) => screens.filter(({ name }) => name === tab));
  return { tabScreens, stackScreens: screens.filter((screen) => !tabScreens.includes(screen)) };
}

function TabNavigator(): ReactElement {
  const { tabScreens } = useScreens();
  return (
    <Tabs.Navigator
      backBehavior={TAB_BACK_BEHAVIOR}
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabScreens.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}

function MemberNavigator(): ReactElement {
  const audience = useAudience();
  const { setupStep } = useMembership();
  const { isWide } = useLayout();
  const { tabs, sidebarGroups } = useSections();
  const { tabScreens, stackScreens } = useScreens();
  const chrome = useMemo<ScreenChrome>(
    () => ({
      roleSwitcher: <RoleSwitcher />,
      headerActions: appFeatures.map(
        ({ HeaderAction }, index) => HeaderAction && <HeaderAction key={index} />,
      ),
      banners: appFeatures.map(({ Banner }, index) => Banner && <Banner key={index} />),
      rootScreenNames: isWide ? [...tabs, ...sidebarGroups.flat()] : tabs,
      tabScreenNames: tabs,
    }),
    [isWide, tabs, sidebarGroups],
  );
  return (
    <ScreenChromeContext value={chrome}>
      <ScreenStack
        rootRouteName={TABS_ROUTE_NAME}
        defaultPath={audience === 'admin' && setupStep < SETUP_STEP_COUNT ? '/setup' : undefined}
        screens={stackScreens}
        tabs={{ screens: tabScreens, Navigator: TabNavigator }}
        Shell={MemberShell}
      />
    </ScreenChromeContext>
  );
}

export default function SignedInNavigator(): ReactElement {
  const audience = useAudience();
  const { stackScreens } = useScreens();
  if (audience !== 'user') {
    return <MemberNavigator />;
  }
  return (
    <ScreenChromeContext value={USER_CHROME}>
      <ScreenStack rootRouteName="SchoolPicker" screens={stackScreens} />
    </ScreenChromeContext>
  );
}
