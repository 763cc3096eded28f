import type { Feature } from '../../core/feature';

export const exportsFeature: Feature = { routes: [] };
