import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    CalendarFeed: undefined;
  }
}

export const calendarFeedFeature: AppFeature = { screens: [] };
