import type { Feature } from '../../core/feature';
import { membershipChangeRoutes } from './routes';

export { revokeGuardianLogins, revokeMemberships } from './roles';

export const membershipChangesWorkflow: Feature = { routes: membershipChangeRoutes };
