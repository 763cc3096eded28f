import type { Feature } from '../../core/feature';

export const joinCodesFeature: Feature = { routes: [] };
