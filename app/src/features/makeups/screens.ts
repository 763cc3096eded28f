import type { AppFeature } from '../../navigation/screenDefinition';
import { BookMakeupScreen } from './BookMakeupScreen';
import { MakeupSettingsScreen } from './MakeupSettingsScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    BookMakeup: { makeupId: string };
    MakeupSettings: undefined;
  }
}

export const makeupsFeature: AppFeature = {
  screens: [
    {
      name: 'BookMakeup',
      path: 'makeups/:makeupId',
      audiences: ['guardian', 'admin'],
      getComponent: () => BookMakeupScreen,
    },
    {
      name: 'MakeupSettings',
      path: 'settings/makeups',
      audiences: ['admin'],
      getComponent: () => MakeupSettingsScreen,
    },
  ],
};
