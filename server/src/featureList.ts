import type { Feature } from './core/feature';
import { deleteOldIdempotencyKeysSweep } from './core/http/idempotency';
import type { Job, Sweep } from './core/jobs/job';
import { deleteUnsentMailSweep, sendMailJob } from './core/mail/enqueueMail';
import { deleteExpiredRateLimitsSweep } from './core/rateLimits/rateLimiter';
import { absencesFeature } from './features/absences';
import { accountFeature } from './features/account';
import { attendanceFeature } from './features/attendance';
import { auditFeature } from './features/audit';
import { authFeature } from './features/auth';
import { bankStatementsFeature } from './features/bankStatements';
import { billingFeature } from './features/billing';
import { calendarFeedFeature } from './features/calendarFeed';
import { enrolmentFeature } from './features/enrolment';
import { exportsFeature } from './features/exports';
import { familiesFeature } from './features/families';
import { filesFeature } from './features/files';
import { groupsFeature } from './features/groups';
import { idCardFeature } from './features/idCard';
import { importsFeature } from './features/imports';
import { invitationsFeature } from './features/invitations';
import { joinCodesFeature } from './features/joinCodes';
import { locationsFeature } from './features/locations';
import { makeupsFeature } from './features/makeups';
import { membersFeature } from './features/members';
import { notificationsFeature } from './features/notifications';
import { overviewFeature } from './features/overview';
import { paymentsFeature } from './features/payments';
import { postsFeature } from './features/posts';
import { privacyFeature } from './features/privacy';
import { schoolsFeature } from './features/schools';
import { seasonsFeature } from './features/seasons';
import { timetableFeature } from './features/timetable';
import { trialFeature } from './features/trial';
import { tuitionFeature } from './features/tuition';
import { accountRecoveryWorkflow } from './workflows/accountRecovery';
import { classChangesWorkflow } from './workflows/classChanges';
import { enrolmentChangesWorkflow } from './workflows/enrolmentChanges';
import { erasureWorkflow } from './workflows/erasure';
import { familyChangesWorkflow } from './workflows/familyChanges';
import { groupChangesWorkflow } from './workflows/groupChanges';
import { membershipChangesWorkflow } from './workflows/membershipChanges';

export const features: Feature[] = [
  absencesFeature,
  accountFeature,
  attendanceFeature,
  auditFeature,
  authFeature,
  bankStatementsFeature,
  billingFeature,
  calendarFeedFeature,
  enrolmentFeature,
  exportsFeature,
  familiesFeature,
  filesFeature,
  groupsFeature,
  idCardFeature,
  importsFeature,
  invitationsFeature,
  joinCodesFeature,
  locationsFeature,
  makeupsFeature,
  membersFeature,
  notificationsFeature,
  overviewFeature,
  paymentsFeature,
  postsFeature,
  privacyFeature,
  schoolsFeature,
  seasonsFeature,
  timetableFeature,
  trialFeature,
  tuitionFeature,
  accountRecoveryWorkflow,
  classChangesWorkflow,
  enrolmentChangesWorkflow,
  erasureWorkflow,
  familyChangesWorkflow,
  groupChangesWorkflow,
  membershipChangesWorkflow,
];

export const jobs: Job<never>[] = [sendMailJob, ...features.flatMap((feature) => feature.jobs ?? [])];

export const sweeps: Sweep[] = [
  deleteOldIdempotencyKeysSweep,
  deleteExpiredRateLimitsSweep,
  deleteUnsentMailSweep,
  ...features.flatMap((feature) => feature.sweeps ?? []),
];
