import type { Feature } from '../../core/feature';
import { schoolsRoutes } from './routes';

export const schoolsFeature: Feature = { routes: schoolsRoutes };
