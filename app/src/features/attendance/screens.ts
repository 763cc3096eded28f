import type { AppFeature } from '../../navigation/screenDefinition';
import { GroupHistoryScreen } from './history/GroupHistoryScreen';
import { OfflinePrefetch } from './OfflinePrefetch';
import { AttendanceScreen } from './roster/AttendanceScreen';
import { SyncBanner } from './sync/SyncBanner';
import { TodayScreen } from './today/TodayScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Today: undefined;
    Attendance: { classId: string };
    GroupHistory: { groupId: string };
  }
}

export const attendanceFeature: AppFeature = {
  screens: [
    { name: 'Today', path: 'today', audiences: ['teacher'], getComponent: () => TodayScreen },
    {
      name: 'Attendance',
      path: 'classes/:classId/attendance',
      audiences: ['teacher', 'admin'],
      getComponent: () => AttendanceScreen,
    },
    {
      name: 'GroupHistory',
      path: 'groups/:groupId/history',
      audiences: ['teacher', 'admin'],
      getComponent: () => GroupHistoryScreen,
    },
  ],
  Banner: SyncBanner,
  Background: OfflinePrefetch,
};
