import type { Feature } from '../../core/feature';

export const membershipChangesWorkflow: Feature = { routes: [] };
