import {
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { LinkingOptions, ParamListBase, PathConfigMap, Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { refetchAfterNavigation } from '../api/refetchQueries';
import { useServices } from '../services';
import { OverlayHost } from '../ui/overlay/OverlayHost';
import { declineConfirmation } from '../ui/overlay/overlayStore';
import { PortalHost } from '../ui/overlay/Portal';
import { useTheme } from '../ui/theme/useTheme';
import { renderScreenLayout } from './CrashBoundary';
import { deferUnknownLinks, getPendingPath, setPendingPath } from './pendingPath';
import type { ScreenDefinition } from './screenDefinition';
import { TABS_ROUTE_NAME } from './useScreenNavigation';

const Stack = createNativeStackNavigator();

type LinkConfig = LinkingOptions<ParamListBase>['config'];

interface ScreenStackProps {
  screens: ScreenDefinition[];
  rootRouteName: string;
  /** Opened when no link is pending. */
  defaultPath?: string;
  tabs?: { screens: ScreenDefinition[]; Navigator: ComponentType };
  Shell?: ComponentType<{ children: ReactNode }>;
}

function mapPaths(screens: ScreenDefinition[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

function buildLinkConfig({ screens, tabs, rootRouteName }: ScreenStackProps): LinkConfig {
  const tabPaths = tabs && { [TABS_ROUTE_NAME]: { screens: mapPaths(tabs.screens) } };
  return {
    initialRouteName: rootRouteName,
    screens: { ...mapPaths(screens), ...tabPaths } as PathConfigMap<ParamListBase>,
  };
}

/** Returns undefined for a path that matches no screen or has a malformed escape sequence. */
function parsePath(path: string | null | undefined, config: LinkConfig): ReturnType<typeof getStateFromPath> {
  try {
    return path ? getStateFromPath(path, config) : undefined;
  } catch {
    return undefined;
  }
}

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const { accent, background, surface, text, divider, negative } = colors;
    return {
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: { primary: accent, background, card: surface, text, border: divider, notification: negative },
    };
  }, [colors, isDark]);
}

/** The native stack of one audience, with a URL for every screen. Its props are read once. */
export function ScreenStack(props: ScreenStackProps): ReactElement {
  const { screens, rootRouteName, defaultPath, tabs, Shell } = props;
  const { platform } = useServices();
  const queryClient = useQueryClient();
  const theme = useNavigationTheme();
  const isMemberStack = tabs !== undefined;
  const containerRef = useNavigationContainerRef<ParamListBase>();
  const [{ linking, initialState, isPendingPathUsed }] = useState(() => {
    const config = buildLinkConfig(props);
    const pendingState = parsePath(getPendingPath(), config);
    return {
      linking: { prefixes: platform.linkPrefixes, config },
      initialState: pendingState ?? parsePath(defaultPath, config) ?? { routes: [{ name: rootRouteName }] },
      // A link to a member's screen waits through sign-in and the choice of a school.
      isPendingPathUsed: pendingState !== undefined || isMemberStack,
    };
  });

  useEffect(() => {
    if (isPendingPathUsed) {
      setPendingPath(null);
    }
  }, [isPendingPathUsed]);
  useEffect(() => {
    const isPathKnown = (path: string): boolean => parsePath(path, linking.config) !== undefined;
    return isMemberStack ? undefined : deferUnknownLinks(platform, isPathKnown);
  }, [isMemberStack, platform, linking]);
  // A confirmation must not outlive the session or the membership that requested it.
  useEffect(() => declineConfirmation, []);

  function enterScreen(): void {
    platform.keyboardFocus?.enterScreen();
    void refetchAfterNavigation(queryClient);
  }

  return (
    <NavigationContainer
      ref={containerRef}
      onReady={() => platform.monitor.trackNavigation(containerRef)}
      onStateChange={enterScreen}
      linking={linking}
      initialState={initialState}
      theme={theme}
    >
      <PortalHost>
        <Stack.Navigator
          initialRouteName={rootRouteName}
          screenOptions={{ headerShown: false }}
          screenLayout={renderScreenLayout}
          layout={Shell && (({ children }) => <Shell>{children}</Shell>)}
        >
          {tabs && <Stack.Screen name={TABS_ROUTE_NAME} component={tabs.Navigator} />}
          {screens.map(({ name, getComponent }) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
        <OverlayHost />
      </PortalHost>
    </NavigationContainer>
  );
}
