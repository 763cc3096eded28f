import type { AppFeature } from '../../navigation/screenDefinition';
import { PayDialogHost } from './PayDialog';
import { PaymentStatusScreen } from './PaymentStatusScreen';
import { OperatorSettingsScreen } from './settings/OperatorSettingsScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    PaymentStatus: { paymentId: string };
    OperatorSettings: undefined;
  }
}

export const paymentsFeature: AppFeature = {
  Background: PayDialogHost,
  screens: [
    // The server's return routes link to this path.
    {
      name: 'PaymentStatus',
      path: 'payment-status/:paymentId',
      audiences: ['guardian'],
      getComponent: () => PaymentStatusScreen,
    },
    {
      name: 'OperatorSettings',
      path: 'settings/online-payments',
      audiences: ['admin'],
      getComponent: () => OperatorSettingsScreen,
    },
  ],
};
