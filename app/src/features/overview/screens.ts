import type { AppFeature } from '../../navigation/screenDefinition';
import { GuardianPreviewScreen } from './preview/GuardianPreviewScreen';
import { PreviewBanner } from './preview/PreviewBanner';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Home: undefined;
    Dashboard: undefined;
    GuardianPreview: undefined;
  }
}

export const overviewFeature: AppFeature = {
  screens: [
    {
      name: 'GuardianPreview',
      path: 'preview',
      audiences: ['admin'],
      getComponent: () => GuardianPreviewScreen,
    },
  ],
  Banner: PreviewBanner,
};
