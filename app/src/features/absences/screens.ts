import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    ClassDetail: { classId: string; childId?: string };
  }
}

export const absencesFeature: AppFeature = { screens: [] };
