import type { Feature } from '../../core/feature';

export const overviewFeature: Feature = { routes: [] };
