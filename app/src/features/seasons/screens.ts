import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    NewSeason: undefined;
  }
}

export const seasonsFeature: AppFeature = { screens: [] };
