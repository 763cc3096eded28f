import { ROLES } from '@attendance/contract';
import type { AppFeature } from '../../navigation/screenDefinition';
import { InboxButton } from './InboxButton';
import { InboxScreen } from './InboxScreen';
import { NotificationHost } from './NotificationHost';
import { NotificationLinkScreen } from './NotificationLinkScreen';

declare module '../../navigation/screenDefinition' {
  interface ScreenParams {
    Inbox: undefined;
    NotificationLink: { notificationId: string };
  }
}

export const notificationsFeature: AppFeature = {
  screens: [
    { name: 'Inbox', path: 'notifications', audiences: ROLES, getComponent: () => InboxScreen },
    {
      name: 'NotificationLink',
      path: 'notifications/:notificationId',
      audiences: [...ROLES, 'user'],
      getComponent: () => NotificationLinkScreen,
    },
  ],
  HeaderAction: InboxButton,
  Background: NotificationHost,
};
