import type { Feature } from '../../core/feature';

export const tuitionFeature: Feature = { routes: [] };
