import type { Feature } from '../../core/feature';
import { trialRoutes } from './routes';
import { sendTrialNoticesSweep } from './trialNotices';

export { runSchoolsCommand, UsageError } from './runSchoolsCommand';
export { calculateTrialDaysLeft, calculateTrialEnd } from './trialStatus';

export const trialFeature: Feature = { routes: trialRoutes, sweeps: [sendTrialNoticesSweep] };
