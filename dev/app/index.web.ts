import { createBrowserPlatform } from '@attendance/app/src/platform/browser/createBrowserPlatform';
import { startApp } from '@attendance/app/src/startApp';
import { withLocalNotifier } from './localNotifier';

startApp(withLocalNotifier(createBrowserPlatform(`http://localhost:${process.env.EXPO_PUBLIC_API_PORT}`)));
