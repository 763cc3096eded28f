import type { Feature } from '../../core/feature';

export const bankStatementsFeature: Feature = { routes: [] };
