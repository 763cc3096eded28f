import { ROLES } from '@attendance/contract';
import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { PublicEnrolmentScreen } from './publicForm/PublicEnrolmentScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    PublicEnrolment: { code?: string } | undefined;
  }
}

export const enrolmentPublicScreens: ScreenDefinition[] = [
  {
    name: 'PublicEnrolment',
    path: 'apply/:code?',
    audiences: ['visitor', 'user', ...ROLES],
    getComponent: () => PublicEnrolmentScreen,
  },
];
