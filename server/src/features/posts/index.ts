import type { Feature } from '../../core/feature';

export const postsFeature: Feature = { routes: [] };
