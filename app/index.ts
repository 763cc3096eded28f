import { createPhonePlatform } from './src/platform/phone/createPhonePlatform';
import { readDeviceLocale } from './src/platform/phone/deviceLocale';
import { inAppBrowser } from './src/platform/phone/inAppBrowser';
import { startApp } from './src/startApp';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is built');
}

startApp(createPhonePlatform({ serverUrl, locale: readDeviceLocale(), externalPages: inAppBrowser }));
