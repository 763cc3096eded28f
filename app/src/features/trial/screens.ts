import type { AppFeature } from '../../navigation/screenDefinition';
import { TrialBanner } from './TrialBanner';
import { TrialScreen } from './TrialScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Trial: undefined;
  }
}

export const trialFeature: AppFeature = {
  screens: [{ name: 'Trial', path: 'trial', audiences: ['admin'], getComponent: () => TrialScreen }],
  Banner: TrialBanner,
};
