import type { Feature } from '../../core/feature';
import { enrolmentChangesRoutes } from './routes';

export const enrolmentChangesWorkflow: Feature = { routes: enrolmentChangesRoutes };
