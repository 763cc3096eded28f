import type { Feature } from '../../core/feature';

export const timetableFeature: Feature = { routes: [] };
