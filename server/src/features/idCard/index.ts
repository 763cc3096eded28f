import type { Feature } from '../../core/feature';

export const idCardFeature: Feature = { routes: [] };
