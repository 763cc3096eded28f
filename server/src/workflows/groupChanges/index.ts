import type { Feature } from '../../core/feature';
import { groupChangesRoutes } from './routes';

export const groupChangesWorkflow: Feature = { routes: groupChangesRoutes };
