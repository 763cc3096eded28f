import type { AppFeature } from '../../navigation/screenDefinition';
import { ExportsScreen } from './ExportsScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Exports: undefined;
  }
}

export const exportsFeature: AppFeature = {
  screens: [
    { name: 'Exports', path: 'import-export', audiences: ['admin'], getComponent: () => ExportsScreen },
  ],
};
