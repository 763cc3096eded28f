import type { Feature } from '../../core/feature';

export const attendanceFeature: Feature = { routes: [] };
