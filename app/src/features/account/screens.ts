import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Profile: undefined;
  }
}

export const accountFeature: AppFeature = { screens: [] };
