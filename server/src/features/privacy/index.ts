import type { Feature } from '../../core/feature';

export const privacyFeature: Feature = { routes: [] };
