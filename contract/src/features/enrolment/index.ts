import { childEnrolmentRoutes } from './childEnrolments';
import { enrolmentDecisionRoutes } from './decisions';
import { enrolmentRequestRoutes } from './requests';

export * from './childEnrolments';
export * from './decisions';
export * from './requests';

export const enrolmentErrors = {
  group_full: 409,
  group_closed: 409,
  enrolment_closed: 403,
  too_many_open_requests: 409,
  request_closed: 409,
  already_enrolled: 409,
  enrolment_ended: 409,
  archived_child_not_enrollable: 409,
  primary_guardian_required: 403,
} as const;

export const enrolmentRoutes = {
  ...enrolmentRequestRoutes,
  ...enrolmentDecisionRoutes,
  ...childEnrolmentRoutes,
};
