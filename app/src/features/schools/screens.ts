import type { AppFeature } from '../../navigation/screenDefinition';
import { SchoolPickerScreen } from './SchoolPickerScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    SchoolPicker: undefined;
    CreateSchool: undefined;
    SetupWizard: undefined;
    Settings: undefined;
  }
}

export const schoolsFeature: AppFeature = {
  screens: [
    { name: 'SchoolPicker', path: 'schools', audiences: ['user'], getComponent: () => SchoolPickerScreen },
  ],
};
