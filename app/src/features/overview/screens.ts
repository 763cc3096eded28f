import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Home: undefined;
    Dashboard: undefined;
    GuardianPreview: undefined;
  }
}

export const overviewFeature: AppFeature = { screens: [] };
