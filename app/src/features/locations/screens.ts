import type { AppFeature } from '../../navigation/screenDefinition';
import { LocationsScreen } from './LocationsScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Locations: undefined;
  }
}

export const locationsFeature: AppFeature = {
  screens: [
    { name: 'Locations', path: 'locations', audiences: ['admin'], getComponent: () => LocationsScreen },
  ],
};
