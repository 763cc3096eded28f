import type { Feature } from '../../core/feature';
import { calendarFeedRoutes } from './routes';

export { revokeCalendarFeeds } from './feedAddresses';

export const calendarFeedFeature: Feature = { routes: calendarFeedRoutes };
