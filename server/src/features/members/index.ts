import type { Feature } from '../../core/feature';

export const membersFeature: Feature = { routes: [] };
