import type { Feature } from '../../core/feature';

export const schoolsFeature: Feature = { routes: [] };
