import { ROLES } from '@attendance/contract';
import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { JoinScreen } from './JoinScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Join: { code?: string } | undefined;
  }
}

export const joinCodesPublicScreens: ScreenDefinition[] = [
  {
    name: 'Join',
    path: 'join/:code?',
    audiences: ['visitor', 'user', ...ROLES],
    getComponent: () => JoinScreen,
  },
];
