import type { Feature } from '../../core/feature';
import { groupsRoutes } from './routes';

export { deactivateGroup } from './archiveGroup';
export { createGroups } from './createGroups';
export { assignTeacherIfNone, unassignTeachers } from './groupTeachers';
export { raiseGroupCapacities } from './raiseGroupCapacities';
export { selectEnrolledCount, selectGroupSummaries } from './selectGroupSummaries';
export { updateGroup } from './updateGroup';

export const groupsFeature: Feature = { routes: groupsRoutes };
