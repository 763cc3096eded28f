import type { Feature } from '../../core/feature';

export const makeupsFeature: Feature = { routes: [] };
