import type { Feature } from '../../core/feature';
import { importsRoutes } from './routes';

export const importsFeature: Feature = { routes: importsRoutes };
