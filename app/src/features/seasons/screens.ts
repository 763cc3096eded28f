import type { AppFeature } from '../../navigation/screenDefinition';
import { NewSeasonScreen } from './NewSeasonScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    NewSeason: undefined;
  }
}

export const seasonsFeature: AppFeature = {
  screens: [
    { name: 'NewSeason', path: 'new-season', audiences: ['admin'], getComponent: () => NewSeasonScreen },
  ],
};
