import type { AppFeature } from '../../navigation/screenDefinition';
import { MonthlyBillingScreen } from './MonthlyBillingScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    MonthlyBilling: undefined;
  }
}

export const tuitionFeature: AppFeature = {
  screens: [
    {
      name: 'MonthlyBilling',
      path: 'billing/monthly',
      audiences: ['admin'],
      getComponent: () => MonthlyBillingScreen,
    },
  ],
};
