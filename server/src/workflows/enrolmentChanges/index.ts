import type { Feature } from '../../core/feature';

export const enrolmentChangesWorkflow: Feature = { routes: [] };
