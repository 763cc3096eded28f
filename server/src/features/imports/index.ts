import type { Feature } from '../../core/feature';

export const importsFeature: Feature = { routes: [] };
