import type { Feature } from '../../core/feature';
import { familiesRoutes } from './routes';

export { addChild } from './addChild';
export { archiveFamilyRecords } from './archiveFamilyRecords';
export { assertCurrentGuardians } from './currentRecords';
export { resolveGuardianChoice } from './guardianDetails';
export { addGuardianLink, removeGuardianLink } from './guardianLinks';
export { countUninvitedFamilies } from './selectGuardians';
export { selectCurrentChildren } from './listChildren';
export { createChildren, createGuardians } from './createRecords';
export { storeSafetyNotes } from './storeSafetyNotes';
export {
  claimGuardian,
  detachGuardianLogins,
  ensureGuardianForUser,
  findGuardianIdOfUser,
  mergeGuardianRecords,
  resumeGuardianMail,
} from './guardianLogins';

export const familiesFeature: Feature = { routes: familiesRoutes };
