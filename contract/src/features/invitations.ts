import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute, ROLES } from '../core/route';
import { localInstantShape, shape, type Infer } from '../core/shape';
import { grantedMembershipShape, teacherGroupIdsField } from './members';

export const INVITATION_VALID_DAYS = 14;
export const STAFF_ROLES = ['teacher', 'admin'] as const;

export const invitationsErrors = {
  invitation_invalid: 404,
  too_many_invitations: 409,
  invitation_limit_reached: 409,
} as const;

export const staffInvitationInput = object({
  email: field.email,
  role: field.enum(STAFF_ROLES),
  groupIds: teacherGroupIdsField,
});

const invitationTokenInput = object({ token: field.token });

const staffInvitationShape = shape.object({
  id: shape.id,
  email: shape.string,
  role: shape.enum(ROLES),
  expiresAt: localInstantShape,
  isExpired: shape.boolean,
});
export type StaffInvitation = Infer<typeof staffInvitationShape>;

export const invitationsRoutes = {
  inviteGuardians: defineRoute({
    method: 'POST',
    path: '/api/invitations/guardians',
    summary: 'E-mail invitations to the given guardians or, without guardianIds, to all not yet invited',
    access: ['admin'],
    input: object({ guardianIds: field.optional(field.list(field.id, 1, 5000)) }),
    output: shape.object({
      invitedCount: shape.integer,
      /** Those left uninvited because the school reached its daily limit. */
      overLimitCount: shape.integer,
    }),
  }),
  inviteStaff: defineRoute({
    method: 'POST',
    path: '/api/invitations/staff',
    summary: 'E-mail an invitation to a teacher or an admin',
    access: ['admin'],
    input: staffInvitationInput,
  }),
  listStaffInvitations: defineRoute({
    method: 'GET',
    path: '/api/invitations/staff',
    summary: 'List the staff invitations that have not been accepted',
    access: ['admin'],
    output: shape.array(staffInvitationShape),
  }),
  resendInvitation: defineRoute({
    method: 'POST',
    path: '/api/invitations/:invitationId/resend',
    summary: 'E-mail a new link and void the previous one',
    access: ['admin'],
  }),
  revokeInvitation: defineRoute({
    method: 'DELETE',
    path: '/api/invitations/:invitationId',
    summary: 'Void an invitation',
    access: ['admin'],
    isAllowedAfterTrial: true,
  }),
  previewInvitation: defineRoute({
    method: 'POST',
    path: '/api/invitations/preview',
    summary: 'Get the school and role of an invitation without accepting it',
    access: 'public',
    input: invitationTokenInput,
    output: shape.object({ schoolName: shape.string, role: shape.enum(ROLES), email: shape.string }),
  }),
  acceptInvitation: defineRoute({
    method: 'POST',
    path: '/api/invitations/accept',
    summary: "Take an invitation's role and, for a guardian, its family record",
    access: 'user',
    input: invitationTokenInput,
    output: grantedMembershipShape,
  }),
};
