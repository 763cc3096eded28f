import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Groups: undefined;
    GroupDetail: { groupId: string };
    TeacherGroups: undefined;
    Participants: { groupId: string };
  }
}

export const groupsFeature: AppFeature = { screens: [] };
