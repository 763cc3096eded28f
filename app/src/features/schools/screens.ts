import { ROLES } from '@attendance/contract';
import type { AppFeature } from '../../navigation/screenDefinition';
import { SchoolPickerScreen } from './SchoolPickerScreen';
import { SettingsScreen } from './SettingsScreen';
import { CreateSchoolScreen } from './setup/CreateSchoolScreen';
import { SetupWizardScreen } from './setup/SetupWizardScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    SchoolPicker: undefined;
    CreateSchool: undefined;
    SetupWizard: { step?: string } | undefined;
    Settings: undefined;
  }
}

export const schoolsFeature: AppFeature = {
  screens: [
    { name: 'SchoolPicker', path: 'schools', audiences: ['user'], getComponent: () => SchoolPickerScreen },
    {
      name: 'CreateSchool',
      path: 'create-school',
      audiences: ['user', ...ROLES],
      getComponent: () => CreateSchoolScreen,
    },
    { name: 'SetupWizard', path: 'setup', audiences: ['admin'], getComponent: () => SetupWizardScreen },
    { name: 'Settings', path: 'settings', audiences: ['admin'], getComponent: () => SettingsScreen },
  ],
};
