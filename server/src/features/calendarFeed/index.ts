import type { Feature } from '../../core/feature';

export const calendarFeedFeature: Feature = { routes: [] };
