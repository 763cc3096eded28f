import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    PaymentStatus: { paymentId: string };
    OperatorSettings: undefined;
  }
}

export const paymentsFeature: AppFeature = { screens: [] };
