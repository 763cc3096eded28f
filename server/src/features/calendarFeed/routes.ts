import { routes } from '@attendance/contract';
import { allowRole } from '../../core/access/objectRules';
import { implementMemberRoute, implementPublicRoute } from '../../core/http/implementRoute';
import { downloadFeed } from './downloadFeed';
import { createFeed, getFeedUrl, revokeFeed } from './feedAddresses';

export const calendarFeedRoutes = [
  implementMemberRoute(routes.getCalendarFeed, {
    authorize: allowRole,
    handle: async (context) => ({ url: await getFeedUrl(context) }),
  }),

  implementMemberRoute(routes.createCalendarFeed, { authorize: allowRole, handle: createFeed }),

  implementMemberRoute(routes.revokeCalendarFeed, { authorize: allowRole, handle: revokeFeed }),

  implementPublicRoute(routes.downloadCalendarFeed, ({ params }, services) =>
    downloadFeed(services, params.token),
  ),
];
