import type { Feature } from '../../core/feature';
import { overviewRoutes } from './routes';

export const overviewFeature: Feature = { routes: overviewRoutes };
