import type { Feature } from '../../core/feature';

export const billingFeature: Feature = { routes: [] };
