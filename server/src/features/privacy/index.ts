import type { Feature } from '../../core/feature';
import { privacyRoutes } from './routes';

export const privacyFeature: Feature = { routes: privacyRoutes };
