import { ROLES } from '@attendance/contract';
import type { AppFeature } from '../../navigation/screenDefinition';
import { PrivacyScreen } from './PrivacyScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Privacy: undefined;
  }
}

export const privacyFeature: AppFeature = {
  screens: [
    {
      name: 'Privacy',
      path: 'profile/privacy',
      audiences: ['user', ...ROLES],
      getComponent: () => PrivacyScreen,
    },
  ],
};
