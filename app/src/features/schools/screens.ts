import type { AppFeature } from '../../navigation/screenDefinition';
import { SchoolPickerScreen } from './SchoolPickerScreen';
import { SettingsScreen } from './SettingsScreen';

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
    { name: 'Settings', path: 'settings', audiences: ['admin'], getComponent: () => SettingsScreen },
  ],
};
