import type { Feature } from '../../core/feature';
import { exportsRoutes } from './routes';

export const exportsFeature: Feature = { routes: exportsRoutes };
