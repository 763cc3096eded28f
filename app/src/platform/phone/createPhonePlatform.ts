import { APP_LINK_PREFIX } from '@attendance/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { selectionAsync } from 'expo-haptics';
import { dismissAllNotificationsAsync } from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { Linking } from 'react-native';
import type { Platform, RefreshTokenStore } from '../platform';
import { deleteCachedFiles, phoneFiles } from './files';
import { createPhoneNotifier } from './notifier';
import { createProcessLocks } from './processLocks';

const REFRESH_TOKEN_KEY = 'refreshToken';

const secureTokenStore: RefreshTokenStore = {
  transport: 'body',
  read: () => SecureStore.getItemAsync(REFRESH_TOKEN_KEY),
  write: (token) =>
    token === null
      ? SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY)
      : SecureStore.setItemAsync(REFRESH_TOKEN_KEY, token, {
          keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        }),
};

/** `locale` and `externalPages` are parameters because Expo Go lacks their native modules. */
export function createPhonePlatform(
  options: Pick<Platform, 'serverUrl' | 'locale' | 'externalPages' | 'monitor'>,
): Platform {
  // The default reachability probe calls a third party.
  NetInfo.configure({
    reachabilityUrl: `${options.serverUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    ...options,
    webUrl: options.serverUrl,
    linkPrefixes: [APP_LINK_PREFIX, options.serverUrl],
    deviceName: modelName ?? '',
    storage: AsyncStorage,
    refreshTokens: secureTokenStore,
    async deleteUserData(): Promise<void> {
      deleteCachedFiles();
      await dismissAllNotificationsAsync();
    },
    notifier: createPhoneNotifier(),
    files: phoneFiles,
    fetch: (url, init) => fetch(url, init),
    generateId: randomUUID,
    restartApp: () => void reloadAppAsync(),
    openAppSettings: () => Linking.openSettings(),
    prepareQrDecoder: () => Promise.resolve(),
    playSelectionFeedback: () => void selectionAsync(),
    applyAppearance({ isDark, backgroundColor }): void {
      setStatusBarStyle(isDark ? 'light' : 'dark');
      void setBackgroundColorAsync(backgroundColor);
    },
    runExclusively: createProcessLocks(),
    subscribeToNetwork: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
