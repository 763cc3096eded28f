import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Today: undefined;
    Attendance: { classId: string };
    GroupHistory: { groupId: string };
  }
}

export const attendanceFeature: AppFeature = { screens: [] };
