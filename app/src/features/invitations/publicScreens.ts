import { ROLES } from '@attendance/contract';
import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { InvitationScreen } from './InvitationScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Invitation: { token: string };
  }
}

export const invitationsPublicScreens: ScreenDefinition[] = [
  {
    name: 'Invitation',
    path: 'invitation/:token',
    audiences: ['visitor', 'user', ...ROLES],
    getComponent: () => InvitationScreen,
  },
];
