import { APP_LINK_PREFIX } from '@attendance/contract';
import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import type { ExternalPages } from '../platform';

export const inAppBrowser: ExternalPages = {
  paymentReturnTarget: 'app',
  async openPaymentPage(url): Promise<void> {
    if (await InAppBrowser.isAvailable()) {
      // The page must stay open while the payer confirms in their bank's app.
      await InAppBrowser.openAuth(url, APP_LINK_PREFIX, {
        ephemeralWebSession: true,
        forceCloseOnRedirection: false,
        showInRecents: true,
      });
    } else {
      await Linking.openURL(url);
    }
  },
  async openDocument(url): Promise<void> {
    if (await InAppBrowser.isAvailable()) {
      await InAppBrowser.open(url);
    } else {
      await Linking.openURL(url);
    }
  },
};
