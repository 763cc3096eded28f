import type { Feature } from '../../core/feature';

export const classChangesWorkflow: Feature = { routes: [] };
