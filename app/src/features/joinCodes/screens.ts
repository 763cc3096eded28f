import type { AppFeature } from '../../navigation/screenDefinition';
import { JoinCodesScreen } from './JoinCodesScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    JoinCodes: undefined;
  }
}

export const joinCodesFeature: AppFeature = {
  screens: [
    { name: 'JoinCodes', path: 'join-codes', audiences: ['admin'], getComponent: () => JoinCodesScreen },
  ],
};
