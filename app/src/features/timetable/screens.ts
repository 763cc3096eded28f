import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Timetable: { date?: string; groupId?: string } | undefined;
    Schedule: undefined;
    Week: undefined;
    ManageClass: { classId: string };
    DaysOff: undefined;
  }
}

export const timetableFeature: AppFeature = { screens: [] };
