import type { Feature } from '../../core/feature';

export const familiesFeature: Feature = { routes: [] };
