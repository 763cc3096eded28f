import type { Feature } from '../../core/feature';
import { membershipChangeRoutes } from './routes';

export const membershipChangesWorkflow: Feature = { routes: membershipChangeRoutes };
