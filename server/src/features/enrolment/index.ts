import type { Feature } from '../../core/feature';

export { rebalanceWaitingList } from './capacity/waitingList';
export { enrolChildren } from './enrolments/enrolChildren';

export const enrolmentFeature: Feature = { routes: [] };
