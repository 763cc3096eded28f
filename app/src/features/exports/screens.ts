import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Exports: undefined;
  }
}

export const exportsFeature: AppFeature = { screens: [] };
