import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute } from '../core/route';
import { localInstantShape, shape, type Infer } from '../core/shape';

export const TRIAL_DAYS = 30;

export const trialErrors = { activation_already_requested: 409, school_already_active: 409 } as const;

export const activationRequestInput = object({
  phone: field.optional(field.phone),
  message: field.optional(field.text(2000)),
});

const trialStatusShape = shape.object({
  plan: shape.enum(['trial', 'active', 'expired']),
  /** Counts today. It is 0 after the trial and null for an active school. */
  daysLeft: shape.nullable(shape.integer),
  lastDate: shape.date,
  activationRequestedAt: shape.nullable(localInstantShape),
});
export type TrialStatus = Infer<typeof trialStatusShape>;

export const trialRoutes = {
  getTrialStatus: defineRoute({
    method: 'GET',
    path: '/api/trial',
    summary: "Get the school's plan and the days left of its trial",
    access: ['admin'],
    output: trialStatusShape,
  }),
  requestActivation: defineRoute({
    method: 'POST',
    path: '/api/trial/activation-request',
    summary: 'Ask whoever runs the server to activate the school, at most once in 24 hours',
    access: ['admin'],
    input: activationRequestInput,
    isAllowedAfterTrial: true,
  }),
};
