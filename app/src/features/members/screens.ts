import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Members: undefined;
  }
}

export const membersFeature: AppFeature = { screens: [] };
