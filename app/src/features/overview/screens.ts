import type { AppFeature } from '../../navigation/screenDefinition';
import { AbsenteesScreen } from './dashboard/AbsenteesScreen';
import { DashboardScreen } from './dashboard/DashboardScreen';
import { GroupAttendanceScreen } from './dashboard/GroupAttendanceScreen';
import { UnmarkedClassesScreen } from './dashboard/UnmarkedClassesScreen';
import { HomeScreen } from './home/HomeScreen';
import { GuardianPreviewScreen } from './preview/GuardianPreviewScreen';
import { PreviewBanner } from './preview/PreviewBanner';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Home: undefined;
    Dashboard: undefined;
    GroupAttendance: undefined;
    UnmarkedClasses: undefined;
    Absentees: undefined;
    GuardianPreview: undefined;
  }
}

export const overviewFeature: AppFeature = {
  screens: [
    { name: 'Home', path: 'home', audiences: ['guardian'], getComponent: () => HomeScreen },
    { name: 'Dashboard', path: 'dashboard', audiences: ['admin'], getComponent: () => DashboardScreen },
    {
      name: 'GroupAttendance',
      path: 'dashboard/attendance',
      audiences: ['admin'],
      getComponent: () => GroupAttendanceScreen,
    },
    {
      name: 'UnmarkedClasses',
      path: 'dashboard/unmarked',
      audiences: ['admin'],
      getComponent: () => UnmarkedClassesScreen,
    },
    {
      name: 'Absentees',
      path: 'dashboard/absentees',
      audiences: ['admin'],
      getComponent: () => AbsenteesScreen,
    },
    {
      name: 'GuardianPreview',
      path: 'preview',
      audiences: ['admin'],
      getComponent: () => GuardianPreviewScreen,
    },
  ],
  Banner: PreviewBanner,
};
