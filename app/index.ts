import { DISABLED_MONITOR } from './src/platform/monitor';
import { createPhonePlatform } from './src/platform/phone/createPhonePlatform';
import { readDeviceLocale } from './src/platform/phone/deviceLocale';
import { inAppBrowser } from './src/platform/phone/inAppBrowser';
import { startSentryMonitor } from './src/platform/sentryMonitor';
import { startApp } from './src/startApp';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is built');
}
const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
const monitor = sentryDsn ? startSentryMonitor(sentryDsn) : DISABLED_MONITOR;

startApp(
  createPhonePlatform({ serverUrl, monitor, locale: readDeviceLocale(), externalPages: inAppBrowser }),
);
