import type { Feature } from '../../core/feature';
import { releaseMovedPlacesSweep } from './enrolments/endEnrolment';
import { enrolmentRoutes } from './routes';

export { authorizeEnrolment, authorizeRequest, authorizeRequestList } from './access';
export { isOpenGroup } from './capacity/occupancy';
export { rebalanceWaitingList } from './capacity/waitingList';
export { approveRequest, approveRequests } from './decisions/approveRequests';
export { rejectOpenRequests } from './decisions/closeRequests';
export { enrolChildren } from './enrolments/enrolChildren';
export { cancelScheduledMove, moveEnrolment } from './enrolments/moveEnrolment';
export { placeChild } from './enrolments/placeChild';
export { withdrawEnrolment } from './enrolments/withdrawEnrolment';
export { isOffered, isPendingContinuation } from './requests/expressions';
export { requestContinuation } from './requests/requestContinuation';
export { selectChildRequests } from './requests/selectChildRequests';

export const enrolmentFeature: Feature = { routes: enrolmentRoutes, sweeps: [releaseMovedPlacesSweep] };
