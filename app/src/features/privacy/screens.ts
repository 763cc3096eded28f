import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Privacy: undefined;
  }
}

export const privacyFeature: AppFeature = { screens: [] };
