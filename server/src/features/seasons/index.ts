import type { Feature } from '../../core/feature';

export const seasonsFeature: Feature = { routes: [] };
