import type { Feature } from '../../core/feature';

export const enrolmentFeature: Feature = { routes: [] };
