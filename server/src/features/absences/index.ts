import type { Feature } from '../../core/feature';
import { absencesRoutes } from './routes';

export { reportAbsence } from './reportAbsences';

export const absencesFeature: Feature = { routes: absencesRoutes };
