import { object } from 'yup';
import { field } from '../../core/field';
import { defineRoute } from '../../core/route';
import { shape } from '../../core/shape';
import { FAMILY_FILTERS, guardianInput, personSearchInput } from './inputs';
import { familyShape, guardianSummaryShape } from './shapes';

export const guardianRoutes = {
  listFamilies: defineRoute({
    method: 'GET',
    path: '/api/families',
    summary: "List families by primary guardian; the search covers all of a family's members",
    access: ['admin'],
    input: personSearchInput.shape({ filter: field.optional(field.enum(FAMILY_FILTERS)) }),
    output: shape.page(guardianSummaryShape),
  }),
  getFamily: defineRoute({
    method: 'GET',
    path: '/api/families/:guardianId',
    summary: 'Get a guardian with their children and the other guardians of those',
    access: ['admin'],
    output: familyShape,
  }),
  archiveFamily: defineRoute({
    method: 'POST',
    path: '/api/families/:guardianId/archive',
    summary: 'Archive a family that has no enrolment and a zero balance, and end its access',
    access: ['admin'],
  }),
  restoreFamily: defineRoute({
    method: 'POST',
    path: '/api/families/:guardianId/restore',
    summary: 'Restore an archived family; its guardians need new invitations',
    access: ['admin'],
  }),
  searchGuardians: defineRoute({
    method: 'GET',
    path: '/api/guardians',
    summary: "Search guardians by name, e-mail, phone or a child's name",
    access: ['admin'],
    input: personSearchInput,
    output: shape.page(guardianSummaryShape),
  }),
  updateGuardian: defineRoute({
    method: 'PUT',
    path: '/api/guardians/:guardianId',
    summary: 'Update a guardian; the e-mail address of one with a login cannot change',
    access: ['admin'],
    input: guardianInput,
  }),
  mergeGuardian: defineRoute({
    method: 'POST',
    path: '/api/guardians/:guardianId/merge',
    summary: 'Move the children and payments of a duplicate record without a login to another guardian',
    access: ['admin'],
    input: object({ targetGuardianId: field.id }),
  }),
};
