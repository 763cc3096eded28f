import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    IdCard: undefined;
    ScanId: undefined;
  }
}

export const idCardFeature: AppFeature = { screens: [] };
