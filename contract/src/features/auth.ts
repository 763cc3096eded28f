import { object } from 'yup';
import { field } from '../core/field';
import { LANGUAGES } from '../core/language';
import { defineRoute, ROLES } from '../core/route';
import { shape, type Infer } from '../core/shape';

export const authErrors = { invalid_credentials: 401, email_taken: 409 } as const;

const deviceFields = {
  deviceName: field.optional(field.name),
  /** 'cookie' puts the refresh token in an HttpOnly cookie instead of the response body. */
  refreshTransport: field.optional(field.enum(['body', 'cookie'])),
};

export const signInInput = object({ email: field.email, password: field.password });
export const registrationInput = object({
  displayName: field.name,
  email: field.email,
  password: field.newPassword,
});

const refreshInput = object({ refreshToken: field.optional(field.token) });

const membershipShape = shape.object({
  id: shape.id,
  role: shape.enum(ROLES),
  schoolId: shape.id,
  schoolName: shape.string,
  setupStep: shape.integer,
  isTrialExpired: shape.boolean,
  /** The group of the code that a guardian joined with. The enrolment form preselects it. */
  suggestedGroupId: shape.nullable(shape.id),
  /** The school's current UTC offset and its next change, so that the app needs no zone database. */
  utcOffset: shape.object({
    minutes: shape.integer,
    nextTransitionAt: shape.nullable(shape.instant),
    nextMinutes: shape.integer,
  }),
});
export type Membership = Infer<typeof membershipShape>;

const accountShape = shape.object({
  id: shape.id,
  email: shape.string,
  displayName: shape.string,
  phone: shape.nullable(shape.string),
  language: shape.enum(LANGUAGES),
  isPostMailEnabled: shape.boolean,
  memberships: shape.array(membershipShape),
});
export type Account = Infer<typeof accountShape>;

const sessionGrantShape = shape.object({
  accessToken: shape.string,
  refreshToken: shape.nullable(shape.string),
  account: accountShape,
});
export type SessionGrant = Infer<typeof sessionGrantShape>;

export const authRoutes = {
  register: defineRoute({
    method: 'POST',
    path: '/api/auth/register',
    summary: 'Create an account and start a session',
    access: 'public',
    input: registrationInput.shape({ language: field.optional(field.enum(LANGUAGES)), ...deviceFields }),
    output: sessionGrantShape,
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/api/auth/sign-in',
    summary: 'Start a session',
    access: 'public',
    input: signInInput.shape(deviceFields),
    output: sessionGrantShape,
  }),
  refreshSession: defineRoute({
    method: 'POST',
    path: '/api/auth/refresh',
    summary: 'Exchange a refresh token, from the body or the cookie, for new tokens',
    access: 'public',
    input: refreshInput,
    output: sessionGrantShape,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/api/auth/sign-out',
    summary: 'End the session of a refresh token',
    access: 'public',
    input: refreshInput,
  }),
  getAccount: defineRoute({
    method: 'GET',
    path: '/api/account',
    summary: 'Get the signed-in user and their memberships',
    access: 'user',
    output: accountShape,
  }),
};
