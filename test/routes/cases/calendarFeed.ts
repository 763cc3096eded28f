import type { calendarFeedRoutes } from '@attendance/contract';
import type { RouteCases } from '../routeCase';

export const calendarFeedCases: RouteCases<typeof calendarFeedRoutes> = {
  getCalendarFeed: { target: 'caller', buildArgs: () => ({}) },
  createCalendarFeed: { target: 'caller', buildArgs: () => ({}) },
  revokeCalendarFeed: { target: 'caller', buildArgs: () => ({}) },
  downloadCalendarFeed: {
    target: 'caller',
    buildArgs: async ({ server, guardian }) => {
      await server.call(guardian, 'createCalendarFeed');
      const { url } = await server.call(guardian, 'getCalendarFeed');
      return { token: url!.split('/').at(-2)! };
    },
  },
};
