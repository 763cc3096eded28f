import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    JoinCodes: undefined;
  }
}

export const joinCodesFeature: AppFeature = { screens: [] };
