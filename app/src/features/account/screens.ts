import { ROLES } from '@attendance/contract';
import type { AppFeature } from '../../navigation/screenDefinition';
import { DevicesScreen } from './DevicesScreen';
import { ProfileScreen } from './ProfileScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Profile: undefined;
    Devices: undefined;
  }
}

export const accountFeature: AppFeature = {
  screens: [
    { name: 'Profile', path: 'profile', audiences: ['user', ...ROLES], getComponent: () => ProfileScreen },
    {
      name: 'Devices',
      path: 'profile/devices',
      audiences: ['user', ...ROLES],
      getComponent: () => DevicesScreen,
    },
  ],
};
