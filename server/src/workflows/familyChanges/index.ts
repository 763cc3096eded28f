import type { Feature } from '../../core/feature';
import { familyChangesRoutes } from './routes';

export const familyChangesWorkflow: Feature = { routes: familyChangesRoutes };
