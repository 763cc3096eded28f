import type { Feature } from '../../core/feature';
import { membersRoutes } from './routes';

export { loadMembership, loadUserMemberships } from './access';
export { endMemberships, grantMembership } from './memberships';

export const membersFeature: Feature = { routes: membersRoutes };
