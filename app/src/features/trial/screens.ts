import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Trial: undefined;
  }
}

export const trialFeature: AppFeature = { screens: [] };
