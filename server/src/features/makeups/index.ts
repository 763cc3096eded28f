import type { Feature } from '../../core/feature';
import { makeupsRoutes } from './routes';
import { settleMakeupsSweep } from './settleMakeupsSweep';

export {
  applyMarksToMakeups,
  cancelEarnedMakeup,
  releaseBookings,
  type StoredMark,
} from './attendanceEffects';
export { bookMakeup } from './bookings';
export { buildLocalInstantJson, getNoticeDeadline } from './expressions';
export { grantMakeups, issueEarnedMakeups } from './issueMakeups';
export {
  cancelGrantsOfRestoredClasses,
  cancelMakeupsWithoutReport,
  cancelUnusedMakeups,
  returnMakeupsOfCancelledClasses,
  returnRedundantBookings,
} from './lifecycle';
export { updateMakeupsOfMovedClasses } from './movedClasses';
export { areFreedSeatsTaken } from './seats';
export { selectGuardianMakeups, selectMakeups, selectOpenMakeups } from './selectMakeups';

export const makeupsFeature: Feature = { routes: makeupsRoutes, sweeps: [settleMakeupsSweep] };
