import type { AppFeature } from '../../navigation/screenDefinition';
import { MembersScreen } from './MembersScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Members: undefined;
  }
}

export const membersFeature: AppFeature = {
  screens: [{ name: 'Members', path: 'users', audiences: ['admin'], getComponent: () => MembersScreen }],
};
