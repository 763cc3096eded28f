import type { Feature } from '../../core/feature';
import { classChangesRoutes } from './routes';

export { cancelClass, updateClass } from './changeClass';
export { createDaysOff } from './changeDaysOff';
export { endGroupClasses } from './removeClasses';

export const classChangesWorkflow: Feature = { routes: classChangesRoutes };
