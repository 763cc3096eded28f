import type { AppFeature } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Enrol: { childId?: string; groupId?: string } | undefined;
    Requests: undefined;
    EnrolmentLink: undefined;
  }
}

export const enrolmentFeature: AppFeature = { screens: [] };
