import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    FamilyImport: undefined;
  }
}

export const importsFeature: AppFeature = { screens: [] };
