import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute, ROLES, type Role } from '../core/route';
import { createdShape, localInstantShape, shape, type Infer } from '../core/shape';
import { grantedMembershipShape } from './members';

export const joinCodesErrors = { code_not_recognised: 404 } as const;

/** The limits of a code that is saved without them. A null `maxUses` is unlimited. */
export const JOIN_CODE_DEFAULTS: Record<Role, { validDays: number; maxUses: number | null }> = {
  guardian: { validDays: 90, maxUses: null },
  teacher: { validDays: 7, maxUses: 1 },
  admin: { validDays: 7, maxUses: 1 },
};

export const joinInput = object({ code: field.code });

const joinCodeLimitsInput = object({
  validDays: field.optional(field.integer(1, 365)),
  maxUses: field.optional(field.integer(1, 10_000)),
});

export const joinCodeInput = joinCodeLimitsInput.shape({
  role: field.enum(ROLES),
  groupId: field.optional(field.id),
});

const joinCodeShape = shape.object({
  id: shape.id,
  code: shape.string,
  role: shape.enum(ROLES),
  groupName: shape.nullable(shape.string),
  useCount: shape.integer,
  maxUses: shape.nullable(shape.integer),
  expiresAt: localInstantShape,
  status: shape.enum(['active', 'expired', 'exhausted']),
});
export type JoinCode = Infer<typeof joinCodeShape>;

export const joinCodesRoutes = {
  listJoinCodes: defineRoute({
    method: 'GET',
    path: '/api/join-codes',
    summary: 'List join codes, the usable ones first',
    access: ['admin'],
    input: object({ offset: field.offset }),
    output: shape.page(joinCodeShape),
  }),
  createJoinCode: defineRoute({
    method: 'POST',
    path: '/api/join-codes',
    summary: 'Generate a join code',
    access: ['admin'],
    input: joinCodeInput,
    output: createdShape,
  }),
  updateJoinCode: defineRoute({
    method: 'PUT',
    path: '/api/join-codes/:joinCodeId',
    summary: "Set a code's use limit and, with validDays, restart its validity period",
    access: ['admin'],
    input: joinCodeLimitsInput,
  }),
  revokeJoinCode: defineRoute({
    method: 'DELETE',
    path: '/api/join-codes/:joinCodeId',
    summary: 'Delete a join code; those who joined with it stay',
    access: ['admin'],
    isAllowedAfterTrial: true,
  }),
  previewJoinCode: defineRoute({
    method: 'POST',
    path: '/api/join/preview',
    summary: 'Get the school and role of a code without using it',
    access: 'public',
    input: joinInput,
    output: shape.object({ schoolName: shape.string, role: shape.enum(ROLES) }),
  }),
  joinSchool: defineRoute({
    method: 'POST',
    path: '/api/join',
    summary: 'Take the role that a code carries',
    access: 'user',
    input: joinInput,
    output: grantedMembershipShape,
  }),
};
