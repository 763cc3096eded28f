import type { Feature } from '../../core/feature';
import { idCardRoutes } from './routes';

export const idCardFeature: Feature = { routes: idCardRoutes };
