import type { Feature } from '../../core/feature';

export const paymentsFeature: Feature = { routes: [] };
