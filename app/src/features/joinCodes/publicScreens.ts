import type { ScreenDefinition } from '../../navigation/screenDefinition';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Join: { code?: string } | undefined;
  }
}

export const joinCodesPublicScreens: ScreenDefinition[] = [];
