import type { AppFeature } from '../../navigation/screenDefinition';
import { ClassDetailScreen } from './ClassDetailScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    ClassDetail: { classId: string; childId?: string };
  }
}

export const absencesFeature: AppFeature = {
  screens: [
    {
      name: 'ClassDetail',
      path: 'classes/:classId/details',
      audiences: ['guardian', 'admin'],
      getComponent: () => ClassDetailScreen,
    },
  ],
};
