import { DISABLED_MONITOR } from '@attendance/app/src/platform/monitor';
import { createPhonePlatform } from '@attendance/app/src/platform/phone/createPhonePlatform';
import { startApp } from '@attendance/app/src/startApp';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { withLocalNotifier } from './localNotifier';

const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const { locale, timeZone } = Intl.DateTimeFormat().resolvedOptions();

// Expo Go lacks the native modules of react-native-localize and the in-app browser.
const platform = createPhonePlatform({
  serverUrl: `http://${developmentHost}:${process.env.EXPO_PUBLIC_API_PORT}`,
  locale: { languageTags: [locale], timeZone },
  monitor: DISABLED_MONITOR,
  externalPages: {
    paymentReturnTarget: 'app',
    openPaymentPage: (url) => Linking.openURL(url),
    openDocument: (url) => Linking.openURL(url),
  },
});

startApp(withLocalNotifier(platform));
