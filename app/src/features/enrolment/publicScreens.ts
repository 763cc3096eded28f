import type { ScreenDefinition } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    PublicEnrolment: { code?: string } | undefined;
  }
}

export const enrolmentPublicScreens: ScreenDefinition[] = [];
