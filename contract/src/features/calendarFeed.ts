import { defineRoute } from '../core/route';
import { shape } from '../core/shape';

export const calendarFeedRoutes = {
  getCalendarFeed: defineRoute({
    method: 'GET',
    path: '/api/calendar-feed',
    summary: "Get the address of the caller's calendar feed, or null if it is off",
    access: ['guardian', 'teacher'],
    output: shape.object({ url: shape.nullable(shape.string) }),
  }),
  createCalendarFeed: defineRoute({
    method: 'POST',
    path: '/api/calendar-feed',
    summary: 'Create a feed address and revoke the previous one',
    access: ['guardian', 'teacher'],
  }),
  revokeCalendarFeed: defineRoute({
    method: 'DELETE',
    path: '/api/calendar-feed',
    summary: 'Revoke the feed address',
    access: ['guardian', 'teacher'],
  }),
  downloadCalendarFeed: defineRoute({
    method: 'GET',
    path: '/api/calendar-feeds/:token/classes.ics',
    summary: "Get a member's classes as iCalendar",
    access: 'public',
    output: 'file',
  }),
};
