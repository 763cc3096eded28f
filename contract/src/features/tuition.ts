import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute } from '../core/route';
import { shape, type Infer } from '../core/shape';
import { chargeTotalsShape } from './billing';

export const tuitionErrors = { billing_month_out_of_range: 400 } as const;

/** A month can be billed at most this many months before or after the current one. */
export const BILLING_MONTH_RANGE = 12;

/** Without `groupId`, the whole school is billed. */
const monthlyBillingInput = object({ month: field.month, groupId: field.optional(field.id) });
export type MonthlyBillingInput = Infer<typeof monthlyBillingInput>;

const plannedChargeShape = shape.object({
  enrolmentId: shape.id,
  childName: shape.string,
  groupName: shape.string,
  listPrice: shape.amount,
  amount: shape.amount,
});
export type PlannedCharge = Infer<typeof plannedChargeShape>;

const monthlyBillingPreviewShape = shape.object({
  items: shape.array(plannedChargeShape),
  nextOffset: shape.nullable(shape.integer),
  chargeCount: shape.integer,
  totalAmount: shape.amount,
  dueDate: shape.date,
  /** The month's existing charges, cancelled ones included. A run leaves them alone. */
  existingChargeCount: shape.integer,
});
export type MonthlyBillingPreview = Infer<typeof monthlyBillingPreviewShape>;

export const tuitionRoutes = {
  previewMonthlyBilling: defineRoute({
    method: 'GET',
    path: '/api/tuition/preview',
    summary: 'List the monthly charges that a run would issue',
    access: ['admin'],
    input: monthlyBillingInput.shape({ offset: field.offset }),
    output: monthlyBillingPreviewShape,
  }),
  runMonthlyBilling: defineRoute({
    method: 'POST',
    path: '/api/tuition/runs',
    summary: "Issue a month's missing charges for a group or the whole school",
    access: ['admin'],
    input: monthlyBillingInput,
    output: chargeTotalsShape,
  }),
  getAutomaticBilling: defineRoute({
    method: 'GET',
    path: '/api/tuition/automatic',
    summary: 'Get the date of the next automatic run, or null when it is off',
    access: ['admin'],
    output: shape.object({ nextBillingDate: shape.nullable(shape.date) }),
  }),
  updateAutomaticBilling: defineRoute({
    method: 'PUT',
    path: '/api/tuition/automatic',
    summary: 'Turn the run on the first day of each month on or off',
    access: ['admin'],
    input: object({ isEnabled: field.boolean }),
  }),
};
