import { getLocales, getTimeZone } from 'react-native-localize';
import type { DeviceLocale } from '../platform';

export function readDeviceLocale(): DeviceLocale {
  return { languageTags: getLocales().map((locale) => locale.languageTag), timeZone: getTimeZone() };
}
