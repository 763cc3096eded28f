import type { Feature } from '../../core/feature';
import { locationsRoutes } from './routes';

export { loadRoom } from './access';

export const locationsFeature: Feature = { routes: locationsRoutes };
