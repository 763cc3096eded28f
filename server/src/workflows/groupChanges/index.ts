import type { Feature } from '../../core/feature';

export const groupChangesWorkflow: Feature = { routes: [] };
