import type { Feature } from '../../core/feature';

export const invitationsFeature: Feature = { routes: [] };
