import type { Feature } from '../../core/feature';

export const accountRecoveryWorkflow: Feature = { routes: [] };
