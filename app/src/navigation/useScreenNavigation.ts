import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { use, useMemo } from 'react';
import { ScreenChromeContext } from '../ui/screen/screenChrome';
import type { ScreenName, ScreenParams } from './screenDefinition';

export const TABS_ROUTE_NAME = 'Tabs';

type OpenScreen = <Name extends ScreenName>(
  ...target: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]]
) => void;

interface ScreenNavigation {
  openScreen: OpenScreen;
  /** Opens a screen in place of the current one. */
  replaceScreen: OpenScreen;
  /** Updates the current screen's parameters, and so its URL. */
  setParams: (params: Record<string, string | undefined>) => void;
  goBack: () => void;
}

export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation();
  const { tabScreenNames } = use(ScreenChromeContext);
  return useMemo(() => {
    function navigateToScreen(name: string, params: object | undefined, isReplacing: boolean): void {
      if (tabScreenNames.includes(name)) {
        navigation.dispatch(CommonActions.navigate(TABS_ROUTE_NAME, { screen: name, params }, { pop: true }));
      } else {
        navigation.dispatch(
          isReplacing ? StackActions.replace(name, params) : StackActions.push(name, params),
        );
      }
    }
    return {
      openScreen: (...[name, params]) => navigateToScreen(name, params, false),
      replaceScreen: (...[name, params]) => navigateToScreen(name, params, true),
      setParams: (params) => navigation.dispatch(CommonActions.setParams(params)),
      goBack: () => navigation.goBack(),
    };
  }, [navigation, tabScreenNames]);
}

export function useScreenParams<Name extends ScreenName>(): NonNullable<ScreenParams[Name]> {
  return (useRoute().params ?? {}) as NonNullable<ScreenParams[Name]>;
}
