import { routes } from '@attendance/contract';
import { allowRole, authorizeClass } from '../../core/access/objectRules';
import { implementMemberRoute, implementUserRoute } from '../../core/http/implementRoute';
import { listCancellationRecipients, loadGuardianNotification } from './cancellationRecipients';
import {
  getNotificationTarget,
  getUnreadNotifications,
  listNotifications,
  loadOwnNotification,
  markNotificationsSeen,
} from './inbox';

export const notificationsRoutes = [
  implementMemberRoute(routes.listNotifications, {
    authorize: allowRole,
    handle: (context) => listNotifications(context, context.input.language, context.input.offset),
  }),

  implementMemberRoute(routes.getUnreadNotifications, {
    authorize: allowRole,
    handle: (context) => getUnreadNotifications(context, context.input.language),
  }),

  implementUserRoute(routes.getNotificationTarget, (context) =>
    getNotificationTarget(context, context.params.notificationId),
  ),

  implementMemberRoute(routes.markNotificationSeen, {
    authorize: (context) => loadOwnNotification(context, context.params.notificationId),
    handle: async (context, notification) => {
      await markNotificationsSeen(context, { notificationId: notification.id });
    },
  }),

  implementMemberRoute(routes.markNotificationsSeen, {
    authorize: allowRole,
    handle: async (context) => ({ markedCount: await markNotificationsSeen(context, context.input) }),
  }),

  implementMemberRoute(routes.listCancellationRecipients, {
    authorize: authorizeClass,
    handle: async (context, { id, status }) =>
      status === 'cancelled' ? listCancellationRecipients(context, id) : [],
  }),

  implementMemberRoute(routes.setGuardianInformed, {
    authorize: (context) => loadGuardianNotification(context, context.params.notificationId),
    handle: async ({ db, now, input }, notification) => {
      await db
        .updateTable('notifications')
        .set({ informedAt: input.isInformed ? now : null })
        .where('id', '=', notification.id)
        .execute();
    },
  }),
];
