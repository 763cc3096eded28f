import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute, ROLES } from '../core/route';
import { localInstantShape, shape, type Infer } from '../core/shape';

export const AUDIT_KINDS = ['money', 'roles', 'enrolments', 'data'] as const;
export type AuditKind = (typeof AUDIT_KINDS)[number];

export const AUDIT_ACTION_KINDS = {
  charge_created: 'money',
  charge_cancelled: 'money',
  monthly_billing_run: 'money',
  discount_changed: 'money',
  price_changed: 'money',
  payment_recorded: 'money',
  payment_voided: 'money',
  payment_flag_resolved: 'money',
  refund_recorded: 'money',
  payment_settings_changed: 'money',
  statement_imported: 'money',
  role_granted: 'roles',
  role_revoked: 'roles',
  staff_invited: 'roles',
  staff_code_issued: 'roles',
  guardian_linked: 'roles',
  guardian_unlinked: 'roles',
  guardians_merged: 'roles',
  primary_guardian_changed: 'roles',
  enrolment_created: 'enrolments',
  enrolment_rejected: 'enrolments',
  enrolment_waitlisted: 'enrolments',
  enrolment_request_cancelled: 'enrolments',
  enrolment_withdrawn: 'enrolments',
  enrolment_moved: 'enrolments',
  group_end_changed: 'enrolments',
  season_copied: 'enrolments',
  families_imported: 'enrolments',
  guardian_previewed: 'data',
  data_exported: 'data',
  family_exported: 'data',
  family_anonymised: 'data',
  enrolment_request_deleted: 'data',
} as const satisfies Record<string, AuditKind>;
export type AuditAction = keyof typeof AUDIT_ACTION_KINDS;
export const AUDIT_ACTIONS = Object.keys(AUDIT_ACTION_KINDS) as AuditAction[];

const auditEventShape = shape.object({
  id: shape.integer,
  action: shape.enum(AUDIT_ACTIONS),
  createdAt: localInstantShape,
  /** Null for automatic work, such as an operator's confirmation. */
  actorName: shape.nullable(shape.string),
  guardianName: shape.nullable(shape.string),
  childName: shape.nullable(shape.string),
  groupName: shape.nullable(shape.string),
  memberName: shape.nullable(shape.string),
  role: shape.nullable(shape.enum(ROLES)),
  amount: shape.nullable(shape.amount),
  itemCount: shape.nullable(shape.integer),
});
export type AuditLogEntry = Infer<typeof auditEventShape>;

export const auditRoutes = {
  listAuditEvents: defineRoute({
    method: 'GET',
    path: '/api/audit-events',
    summary: 'List who changed money, roles and enrolments, and who previewed or exported, newest first',
    access: ['admin'],
    input: object({ kind: field.optional(field.enum(AUDIT_KINDS)), offset: field.offset }),
    output: shape.page(auditEventShape),
  }),
};
