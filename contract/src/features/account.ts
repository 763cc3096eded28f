import { object } from 'yup';
import { field } from '../core/field';
import { LANGUAGES } from '../core/language';
import { defineRoute } from '../core/route';
import { shape, type Infer } from '../core/shape';

export const MAX_LISTED_SESSIONS = 100;

export const accountErrors = {
  wrong_password: 403,
  reset_link_invalid: 404,
  account_not_replaceable: 409,
} as const;

export const profileInput = object({ displayName: field.name, phone: field.optional(field.phone) });
export const passwordResetRequestInput = object({ email: field.email });
const newPasswordInput = object({ newPassword: field.newPassword });
export const passwordChangeInput = newPasswordInput.shape({ currentPassword: field.password });
export const passwordResetInput = newPasswordInput.shape({
  /** Deletes an account that someone else registered, and creates one named `displayName`. */
  isAccountReplaced: field.optional(field.boolean),
  displayName: field
    .optional(field.name)
    .when('isAccountReplaced', ([isAccountReplaced], optional) =>
      isAccountReplaced ? field.name : optional,
    ),
});

const deviceSessionShape = shape.object({
  id: shape.id,
  deviceName: shape.string,
  lastUsedAt: shape.instant,
  isCurrent: shape.boolean,
});
export type DeviceSession = Infer<typeof deviceSessionShape>;

export const accountRoutes = {
  updateProfile: defineRoute({
    method: 'PUT',
    path: '/api/account/profile',
    summary: "Update the user's name and phone number",
    access: 'user',
    input: profileInput,
  }),
  updateMailPreferences: defineRoute({
    method: 'PUT',
    path: '/api/account/mail-preferences',
    summary: 'Set the language of messages and whether posts are mailed; an omitted field is unchanged',
    access: 'user',
    input: object({
      language: field.optional(field.enum(LANGUAGES)),
      isPostMailEnabled: field.optional(field.boolean),
    }),
  }),
  changePassword: defineRoute({
    method: 'POST',
    path: '/api/account/password',
    summary: 'Change the password and sign out every other device',
    access: 'user',
    input: passwordChangeInput,
  }),
  listSessions: defineRoute({
    method: 'GET',
    path: '/api/account/sessions',
    summary: `List the ${MAX_LISTED_SESSIONS} most recently used signed-in devices`,
    access: 'user',
    output: shape.array(deviceSessionShape),
  }),
  revokeSession: defineRoute({
    method: 'DELETE',
    path: '/api/account/sessions/:sessionId',
    summary: 'Sign a device out',
    access: 'user',
  }),
  requestPasswordReset: defineRoute({
    method: 'POST',
    path: '/api/account/password-reset-request',
    summary: 'E-mail a reset link if the address has an account; the response never says whether it has',
    access: 'public',
    input: passwordResetRequestInput,
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/api/account/password-reset',
    summary: 'Set a password by a reset token, sign out every device and revoke calendar feeds and ID codes',
    access: 'public',
    input: passwordResetInput.shape({ token: field.token, language: field.optional(field.enum(LANGUAGES)) }),
    output: shape.object({ email: shape.string }),
  }),
};
