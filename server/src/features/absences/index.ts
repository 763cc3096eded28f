import type { Feature } from '../../core/feature';
import { absencesRoutes } from './routes';

export const absencesFeature: Feature = { routes: absencesRoutes };
