import type { Feature } from '../../core/feature';
import { accountRoutes } from './routes';

export const accountFeature: Feature = { routes: accountRoutes };
