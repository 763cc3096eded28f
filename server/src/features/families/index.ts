import type { Feature } from '../../core/feature';
import { familiesRoutes } from './routes';

export { createChildren, createGuardians, insertGuardianLinks } from './createRecords';
export {
  claimGuardian,
  detachGuardianLogins,
  ensureGuardianForUser,
  findGuardianIdOfUser,
  mergeGuardianRecords,
} from './guardianLogins';

export const familiesFeature: Feature = { routes: familiesRoutes };
