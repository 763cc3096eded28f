import { object } from 'yup';
import { field } from '../../core/field';
import { defineRoute } from '../../core/route';
import { localInstantShape, shape, type Infer } from '../../core/shape';
import { discountFields, enrolmentTermsInput } from './childEnrolments';

export const STALE_OFFER_HOURS = 72;
export const MAX_BULK_DECISION_COUNT = 500;

export const REQUEST_FILTERS = ['open', 'waitlist', 'closed'] as const;
export type RequestFilter = (typeof REQUEST_FILTERS)[number];

/** For a visitor's request, `childId` links it to a known child and `guardianId` to a known family. */
const approvalInput = enrolmentTermsInput.shape({
  childId: field.optional(field.id),
  guardianId: field.optional(field.id),
});
export type ApprovalInput = Infer<typeof approvalInput>;

const requestIdsInput = object({ requestIds: field.list(field.id, 1, MAX_BULK_DECISION_COUNT) });
export const rejectionInput = requestIdsInput.shape({ reason: field.optional(field.text(500)) });

const childMatchShape = shape.object({
  id: shape.id,
  name: shape.string,
  birthDate: shape.nullable(shape.date),
  guardianName: shape.string,
  isEnrolled: shape.boolean,
});
export type ChildMatch = Infer<typeof childMatchShape>;

const guardianMatchShape = shape.object({
  id: shape.id,
  name: shape.string,
  email: shape.nullable(shape.string),
  phone: shape.nullable(shape.string),
  hasLogin: shape.boolean,
  /** True for the record that approval uses unless the admin links another. */
  isDefault: shape.boolean,
});
export type GuardianMatch = Infer<typeof guardianMatchShape>;

const enrolmentRequestShape = shape.object({
  ...discountFields,
  id: shape.id,
  status: shape.enum(['pending', 'waitlist', 'approved', 'rejected', 'withdrawn']),
  position: shape.nullable(shape.integer),
  isOffered: shape.boolean,
  isOfferStale: shape.boolean,
  createdAt: localInstantShape,
  groupId: shape.id,
  groupName: shape.string,
  freeCount: shape.integer,
  /** The waiting and continuing children who have priority over this request. */
  aheadCount: shape.integer,
  /** Null for a visitor's request that has not been approved. */
  childId: shape.nullable(shape.id),
  childName: shape.string,
  birthDate: shape.nullable(shape.date),
  age: shape.nullable(shape.integer),
  guardianName: shape.nullable(shape.string),
  email: shape.nullable(shape.string),
  phone: shape.nullable(shape.string),
  /** Set for a request from the public form. */
  consentText: shape.nullable(shape.string),
  childMatches: shape.array(childMatchShape),
  guardianMatches: shape.array(guardianMatchShape),
});
export type EnrolmentRequest = Infer<typeof enrolmentRequestShape>;

const approvalFields = {
  /** The approved families without a login to whom no invitation could be sent. */
  uninvitedCount: shape.integer,
};

const bulkApprovalShape = shape.object({
  ...approvalFields,
  approvedCount: shape.integer,
  /** Left open because their group is full or closed, or their child is archived. */
  refusedCount: shape.integer,
  /** Left open because they are likely duplicates, which need a decision each. */
  duplicateCount: shape.integer,
});
export type BulkApproval = Infer<typeof bulkApprovalShape>;

export const enrolmentDecisionRoutes = {
  listEnrolmentRequests: defineRoute({
    method: 'GET',
    path: '/api/enrolment-requests',
    summary: 'List the requests of guardians and visitors, those that need a decision first',
    access: ['admin'],
    input: object({
      filter: field.enum(REQUEST_FILTERS),
      groupId: field.optional(field.id),
      offset: field.offset,
    }),
    output: shape.page(enrolmentRequestShape),
  }),
  approveRequest: defineRoute({
    method: 'POST',
    path: '/api/enrolment-requests/:requestId/approve_request',
    summary: 'Create the family if it is new, the enrolment and the first charge, and invite the guardian',
    access: ['admin'],
    input: approvalInput,
    output: shape.object(approvalFields),
  }),
  approveRequests: defineRoute({
    method: 'POST',
    path: '/api/enrolment-requests/approve',
    summary: 'Approve as many of the requests as fit, the waiting list first, with default first charges',
    access: ['admin'],
    input: requestIdsInput,
    output: bulkApprovalShape,
  }),
  rejectRequests: defineRoute({
    method: 'POST',
    path: '/api/enrolment-requests/reject',
    summary: 'Reject requests; the reason is sent to the applicants',
    access: ['admin'],
    input: rejectionInput,
  }),
  waitlistRequests: defineRoute({
    method: 'POST',
    path: '/api/enrolment-requests/waitlist',
    summary: 'Move pending requests to the end of their waiting lists',
    access: ['admin'],
    input: requestIdsInput,
  }),
};
