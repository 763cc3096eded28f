import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    MonthlyBilling: undefined;
  }
}

export const tuitionFeature: AppFeature = { screens: [] };
