export const AUDIT_ACTIONS = [
  'charge_created',
  'charge_cancelled',
  'monthly_billing_run',
  'discount_changed',
  'price_changed',
  'payment_recorded',
  'payment_voided',
  'refund_recorded',
  'payment_settings_changed',
  'statement_imported',
  'role_granted',
  'role_revoked',
  'guardian_linked',
  'guardian_unlinked',
  'enrolment_created',
  'enrolment_rejected',
  'enrolment_waitlisted',
  'enrolment_withdrawn',
  'enrolment_moved',
  'season_copied',
  'families_imported',
  'guardian_previewed',
  'data_exported',
  'family_anonymised',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const auditRoutes = {};
