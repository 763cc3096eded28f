import type { AppFeature } from '../../navigation/screenDefinition';
import { FamilyImportScreen } from './FamilyImportScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    FamilyImport: undefined;
  }
}

export const importsFeature: AppFeature = {
  screens: [
    {
      name: 'FamilyImport',
      path: 'import/families',
      audiences: ['admin'],
      getComponent: () => FamilyImportScreen,
    },
  ],
};
