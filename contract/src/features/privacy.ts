import { object } from 'yup';
import { field } from '../core/field';
import { defineRoute } from '../core/route';
import { shape, type Infer } from '../core/shape';
import { createIssue } from '../core/validationIssue';

export const privacyErrors = { school_has_other_admins: 409, school_has_pending_payments: 409 } as const;

export const passwordConfirmationInput = object({ password: field.password });
export const erasureConfirmationInput = object({
  isConfirmed: field.boolean.oneOf([true], createIssue('required')),
});
export const schoolDeletionInput = passwordConfirmationInput.concat(erasureConfirmationInput);

const schoolNameShape = shape.object({ id: shape.id, name: shape.string });
export type SchoolName = Infer<typeof schoolNameShape>;

const anonymisationPreviewShape = shape.object({
  guardianNames: shape.array(shape.string),
  childNames: shape.array(shape.string),
  /** The children whose enrolment or open request prevents anonymising. */
  enrolledChildNames: shape.array(shape.string),
  /** One for each guardian with a debt, credit or pending online payment. */
  unsettledBalances: shape.array(
    shape.object({ guardianName: shape.string, balance: shape.amount, pendingAmount: shape.amount }),
  ),
});
export type AnonymisationPreview = Infer<typeof anonymisationPreviewShape>;

export const privacyRoutes = {
  exportOwnData: defineRoute({
    method: 'POST',
    path: '/api/account/export',
    summary: "Download the user's data from all their schools as JSON",
    access: 'user',
    input: passwordConfirmationInput,
    output: 'file',
  }),
  listSoleAdminSchools: defineRoute({
    method: 'GET',
    path: '/api/account/sole-admin-schools',
    summary: 'List the schools that need another admin, or deleting, before the account can be deleted',
    access: 'user',
    output: shape.array(schoolNameShape),
  }),
  deleteAccount: defineRoute({
    method: 'POST',
    path: '/api/account/deletion',
    summary: "End all the user's memberships and erase the account",
    access: 'user',
    input: passwordConfirmationInput,
    isRepeatable: true,
  }),
  deleteSchool: defineRoute({
    method: 'POST',
    path: '/api/account/sole-admin-schools/:schoolId/deletion',
    summary: 'As its only admin, close a school at once and queue the erasure of all its data',
    access: 'user',
    input: schoolDeletionInput,
  }),
  exportFamily: defineRoute({
    method: 'POST',
    path: '/api/families/:guardianId/export',
    summary: "Download a guardian's and their children's data as JSON, to hand to that guardian",
    access: ['admin'],
    output: 'file',
    isAllowedAfterTrial: true,
  }),
  previewAnonymisation: defineRoute({
    method: 'GET',
    path: '/api/families/:guardianId/anonymisation',
    summary: 'List whose data anonymising a family would erase',
    access: ['admin'],
    output: anonymisationPreviewShape,
  }),
  anonymiseFamily: defineRoute({
    method: 'POST',
    path: '/api/families/:guardianId/anonymisation',
    summary: "Erase a family's personal data; charges, payments and attendance stay without names",
    access: ['admin'],
    input: erasureConfirmationInput,
    isAllowedAfterTrial: true,
  }),
  deleteVisitorRequest: defineRoute({
    method: 'POST',
    path: '/api/enrolment-requests/:requestId/deletion',
    summary: "Delete a visitor's rejected or cancelled request, with the child's details and the contacts",
    access: ['admin'],
    isAllowedAfterTrial: true,
  }),
};
