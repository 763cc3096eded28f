import type { Feature } from '../../core/feature';

export const auditFeature: Feature = { routes: [] };
