import type { AppFeature } from '../../navigation/screenDefinition';
import { CalendarFeedScreen } from './CalendarFeedScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    CalendarFeed: undefined;
  }
}

export const calendarFeedFeature: AppFeature = {
  screens: [
    {
      name: 'CalendarFeed',
      path: 'calendar-feed',
      audiences: ['guardian', 'teacher'],
      getComponent: () => CalendarFeedScreen,
    },
  ],
};
