import type { AppFeature } from '../../navigation/screenDefinition';
import { BillingScreen } from './admin/BillingScreen';
import { BillingSettingsScreen } from './admin/BillingSettingsScreen';
import { StatementScreen } from './admin/StatementScreen';
import { PaymentsScreen } from './guardian/PaymentsScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Payments: { view?: 'due' | 'charges' | 'transactions' } | undefined;
    Billing: { view?: 'arrears' | 'charges' | 'payments' | 'flagged' } | undefined;
    Statement: { guardianId: string };
    BillingSettings: undefined;
  }
}

export const billingFeature: AppFeature = {
  screens: [
    { name: 'Payments', path: 'payments', audiences: ['guardian'], getComponent: () => PaymentsScreen },
    { name: 'Billing', path: 'billing', audiences: ['admin'], getComponent: () => BillingScreen },
    {
      name: 'Statement',
      path: 'billing/statements/:guardianId',
      audiences: ['admin'],
      getComponent: () => StatementScreen,
    },
    {
      name: 'BillingSettings',
      path: 'billing/settings',
      audiences: ['admin'],
      getComponent: () => BillingSettingsScreen,
    },
  ],
};
