import type { AppFeature } from '../../navigation/screenDefinition';
import { IdCardScreen } from './IdCardScreen';
import { ScanIdScreen } from './ScanIdScreen';
import { IdCardPrefetcher } from './useIdCard';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    IdCard: undefined;
    ScanId: undefined;
  }
}

export const idCardFeature: AppFeature = {
  screens: [
    { name: 'IdCard', path: 'id-card', audiences: ['guardian', 'teacher'], getComponent: () => IdCardScreen },
    { name: 'ScanId', path: 'scan-id', audiences: ['admin'], getComponent: () => ScanIdScreen },
  ],
  Background: IdCardPrefetcher,
};
