import type { Feature } from '../../core/feature';

export const filesFeature: Feature = { routes: [] };
