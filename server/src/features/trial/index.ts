import type { Feature } from '../../core/feature';

export const trialFeature: Feature = { routes: [] };
