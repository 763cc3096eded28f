import type { Feature } from '../../core/feature';

export const groupsFeature: Feature = { routes: [] };
