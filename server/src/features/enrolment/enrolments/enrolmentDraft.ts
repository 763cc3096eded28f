import type { EnrolmentPlan } from './planEnrolments';

export interface EnrolmentDraft {
  childId: string;
  groupId: string;
  firstDate?: string | null;
  discountPercent?: number | null;
  discountAmount?: number | null;
  /** Null issues no charge. The defaults are the month of the first class and the discounted price. */
  firstCharge: { month?: string | null; amount?: number | null } | null;
  previousEnrolmentId?: string;
  /** YYYY-MM. The monthly run skips earlier months. */
  firstBilledMonth?: string | null;
}

export type NewEnrolment = EnrolmentDraft & EnrolmentPlan;
