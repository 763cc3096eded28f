import type { Feature } from '../../core/feature';

export { revokeCalendarFeeds } from './revokeCalendarFeeds';

export const calendarFeedFeature: Feature = { routes: [] };
