import type { Feature } from '../../core/feature';

export const familyChangesWorkflow: Feature = { routes: [] };
