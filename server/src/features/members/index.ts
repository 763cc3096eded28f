import type { Feature } from '../../core/feature';
import { membersRoutes } from './routes';

export { loadMembership, loadUserMemberships } from './access';
export { endMemberships, grantMembership } from './memberships';
export { listSchoolIdsOfUser } from './userSchools';

export const membersFeature: Feature = { routes: membersRoutes };
