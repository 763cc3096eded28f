import type { Feature } from '../../core/feature';
import { familyChangesRoutes } from './routes';

export { mergeGuardians } from './mergeGuardians';

export const familyChangesWorkflow: Feature = { routes: familyChangesRoutes };
