import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Inbox: undefined;
  }
}

export const notificationsFeature: AppFeature = { screens: [] };
