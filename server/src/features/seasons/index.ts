import type { Feature } from '../../core/feature';
import { seasonsRoutes } from './routes';

export const seasonsFeature: Feature = { routes: seasonsRoutes };
