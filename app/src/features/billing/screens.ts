import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Payments: undefined;
    Billing: { view?: 'arrears' | 'charges' | 'payments' | 'flagged' } | undefined;
    Statement: { guardianId: string };
    BillingSettings: undefined;
  }
}

export const billingFeature: AppFeature = { screens: [] };
