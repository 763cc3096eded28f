import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    BookMakeup: { makeupId: string };
    MakeupSettings: undefined;
  }
}

export const makeupsFeature: AppFeature = { screens: [] };
