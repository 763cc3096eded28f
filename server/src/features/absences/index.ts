import type { Feature } from '../../core/feature';

export const absencesFeature: Feature = { routes: [] };
