/** The URL scheme of the phone app. It matches `scheme` in the Expo config. */
export const APP_LINK_PREFIX = 'classattendance://';
