import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute, ROLES } from '../core/route';
import { shape, type Infer } from '../core/shape';

export const membersErrors = { last_admin: 409 } as const;

/** The groups that a new teacher is assigned, unless they already have a teacher. */
export const teacherGroupIdsField = field.optional(field.list(field.id, 0, 50));

export const grantedMembershipShape = shape.object({ membershipId: shape.id });

const schoolMemberShape = shape.object({
  userId: shape.id,
  name: shape.string,
  email: shape.string,
  phone: shape.nullable(shape.string),
  guardianId: shape.nullable(shape.id),
  memberships: shape.array(shape.object({ id: shape.id, role: shape.enum(ROLES) })),
});
export type SchoolMember = Infer<typeof schoolMemberShape>;

export const membersRoutes = {
  listMembers: defineRoute({
    method: 'GET',
    path: '/api/members',
    summary: 'List the people who can sign in to the school, with their roles',
    access: ['admin'],
    input: object({ search: field.search, role: field.optional(field.enum(ROLES)), offset: field.offset }),
    output: shape.page(schoolMemberShape),
  }),
  listTeachers: defineRoute({
    method: 'GET',
    path: '/api/teachers',
    summary: 'List the current teachers by membership id',
    access: ['admin'],
    output: shape.array(shape.object({ id: shape.id, name: shape.string })),
  }),
  grantRole: defineRoute({
    method: 'POST',
    path: '/api/members/:userId/roles',
    summary: 'Give a member another role',
    access: ['admin'],
    input: object({ role: field.enum(ROLES), groupIds: teacherGroupIdsField }),
    output: grantedMembershipShape,
  }),
  revokeRole: defineRoute({
    method: 'DELETE',
    path: '/api/memberships/:membershipId',
    summary: 'End one role of a member',
    access: ['admin'],
    isAllowedAfterTrial: true,
  }),
  removeMember: defineRoute({
    method: 'DELETE',
    path: '/api/members/:userId',
    summary: 'End every role of a member',
    access: ['admin'],
    isAllowedAfterTrial: true,
  }),
};
