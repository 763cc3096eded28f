import { createBrowserPlatform } from './src/platform/browser/createBrowserPlatform';
import { registerServiceWorker } from './src/platform/browser/registerServiceWorker';
import { startApp } from './src/startApp';

startApp(createBrowserPlatform(window.location.origin));
registerServiceWorker();
