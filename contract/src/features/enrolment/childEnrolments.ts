import { object } from 'yup';
import { field, LIMITS } from '../../core/field';
import { divideHalfUp } from '../../core/money';
import { defineRoute } from '../../core/route';
import { shape, type Infer } from '../../core/shape';
import { createIssue } from '../../core/validationIssue';
import { withdrawalChargesShape } from '../billing';
import { weeklyTimeShape } from '../groups';
import { childRequestShape, openGroupShape } from './requests';

/** `month` and `amount` set the first charge. By default it is the discounted price for the month of the first class. */
export const enrolmentTermsInput = object({
  firstDate: field.optional(field.date),
  month: field.optional(field.month),
  amount: field.optional(field.price),
});
export type EnrolmentTerms = Infer<typeof enrolmentTermsInput>;

const placementInput = enrolmentTermsInput.shape({ groupId: field.id });
export type PlacementInput = Infer<typeof placementInput>;

export const moveInput = object({ groupId: field.id, firstDate: field.date });
export type MoveInput = Infer<typeof moveInput>;

export const discountInput = object({
  discountPercent: field.optional(field.integer(1, 100)),
  discountAmount: field
    .optional(field.amount(1, LIMITS.price))
    .test('singleDiscount', createIssue('invalid'), (value, { parent }) => !value || !parent.discountPercent),
});
export type DiscountInput = Infer<typeof discountInput>;

export const discountFields = {
  discountPercent: shape.nullable(shape.integer),
  discountAmount: shape.nullable(shape.amount),
};

const childEnrolmentShape = shape.object({
  ...discountFields,
  id: shape.id,
  childId: shape.id,
  childName: shape.string,
  groupId: shape.id,
  groupName: shape.string,
  teacherName: shape.nullable(shape.string),
  weeklyTimes: shape.array(weeklyTimeShape),
  /** Before the discount. */
  monthlyPrice: shape.amount,
  firstDate: shape.date,
  /** Set when the child moves to another group after this date. */
  lastDate: shape.nullable(shape.date),
  /** True for the target of a move that has not taken effect yet. */
  isScheduledMove: shape.boolean,
  canWithdraw: shape.boolean,
});
export type ChildEnrolment = Infer<typeof childEnrolmentShape>;

const enrolmentListFields = {
  enrolments: shape.array(childEnrolmentShape),
  requests: shape.array(childRequestShape),
};

const enrolmentOptionsShape = shape.object({
  ...enrolmentListFields,
  children: shape.array(shape.object({ id: shape.id, name: shape.string })),
  /** Empty while the school takes no requests. */
  groups: shape.array(openGroupShape),
});
export type EnrolmentOptions = Infer<typeof enrolmentOptionsShape>;

const firstChargePreviewShape = shape.object({
  firstDate: shape.date,
  firstClassDate: shape.nullable(shape.date),
  firstMonth: shape.string,
  monthlyPrice: shape.amount,
  months: shape.array(
    shape.object({
      month: shape.string,
      classCount: shape.integer,
      remainingClassCount: shape.integer,
      /** True when the child already has this group's charge for the month. */
      isCharged: shape.boolean,
    }),
  ),
});
export type FirstChargePreview = Infer<typeof firstChargePreviewShape>;

/** Returns the part of `price` for the classes that are left in a month, rounded half up. */
export function calculateRemainingShare(
  price: number,
  { classCount, remainingClassCount }: { classCount: number; remainingClassCount: number },
): number {
  return classCount === 0 ? price : divideHalfUp(price * remainingClassCount, classCount);
}

export const childEnrolmentRoutes = {
  getEnrolmentOptions: defineRoute({
    method: 'GET',
    path: '/api/enrolment-options',
    summary: "List the open groups, with the guardian's children, enrolments and requests",
    access: ['guardian'],
    output: enrolmentOptionsShape,
  }),
  getChildEnrolments: defineRoute({
    method: 'GET',
    path: '/api/children/:childId/enrolments',
    summary: "List a child's active enrolments and open requests",
    access: ['guardian', 'admin'],
    output: shape.object(enrolmentListFields),
  }),
  previewFirstCharge: defineRoute({
    method: 'GET',
    path: '/api/groups/:groupId/first-charge',
    summary: 'Get the first class of a new enrolment and the months that its first charge can cover',
    access: ['admin'],
    input: object({ childId: field.optional(field.id), firstDate: field.optional(field.date) }),
    output: firstChargePreviewShape,
  }),
  placeChild: defineRoute({
    method: 'POST',
    path: '/api/children/:childId/enrolments',
    summary: 'Enrol a child without a request and issue the first charge',
    access: ['admin'],
    input: placementInput,
  }),
  previewWithdrawal: defineRoute({
    method: 'GET',
    path: '/api/enrolments/:enrolmentId/withdrawal',
    summary: 'Get the amounts that a withdrawal would keep and cancel',
    access: ['guardian', 'admin'],
    output: withdrawalChargesShape,
  }),
  withdrawEnrolment: defineRoute({
    method: 'POST',
    path: '/api/enrolments/:enrolmentId/withdrawal',
    summary: "Withdraw a child at once, cancelling later months' charges and unused make-ups",
    access: ['guardian', 'admin'],
    isAllowedAfterTrial: true,
  }),
  moveEnrolment: defineRoute({
    method: 'POST',
    path: '/api/enrolments/:enrolmentId/move',
    summary: 'Move a child to another group from a date',
    access: ['admin'],
    input: moveInput,
  }),
  cancelScheduledMove: defineRoute({
    method: 'POST',
    path: '/api/enrolments/:enrolmentId/cancel-move',
    summary: 'Cancel the move that created this enrolment, before it takes effect',
    access: ['admin'],
  }),
  setEnrolmentDiscount: defineRoute({
    method: 'PUT',
    path: '/api/enrolments/:enrolmentId/discount',
    summary: 'Set or remove the standing discount; issued charges do not change',
    access: ['admin'],
    input: discountInput,
  }),
};
