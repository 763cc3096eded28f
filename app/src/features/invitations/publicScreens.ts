import type { ScreenDefinition } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Invitation: { token: string };
  }
}

export const invitationsPublicScreens: ScreenDefinition[] = [];
